export const CATEGORIES = ['birthday', 'anniversary', 'wedding', 'work', 'holiday', 'other'];

/** These two categories count years, repeat yearly by default and show gift ideas. */
export function isBirthdayOrAnniversary(category) {
  return category === 'birthday' || category === 'anniversary';
}
