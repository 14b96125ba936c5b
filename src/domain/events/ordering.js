/** Comparators that give the same order on every device, whatever its locale. */

export function compareStrings(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function compareByTitle(firstEvent, secondEvent) {
  return (
    compareStrings(firstEvent.title, secondEvent.title) ||
    compareStrings(firstEvent.id, secondEvent.id)
  );
}
