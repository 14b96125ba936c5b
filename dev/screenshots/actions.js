export const LONG_TITLE =
  'The hundredth birthday of great-grandmother Shirin with the whole family in Koya';

/** Clicks the control whose accessible name is `label`, or starts with `label` and a comma. */
export function clickControl(page, label, role = 'button') {
  const exactMatch = page.getByRole(role, { name: label, exact: true });
  const prefixMatch = page
    .getByRole(role)
    .and(page.locator(`[aria-label^=${JSON.stringify(`${label},`)}]`));
  return exactMatch.or(prefixMatch).first().click();
}

export function scrollToText(page, text) {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}
