export function GiftIdeaSection() {
  return null;
}
