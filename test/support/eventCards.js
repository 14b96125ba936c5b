import { screen } from '@testing-library/react-native';

/** An English card's label is its title, followed by its countdown. */
const CARD_LABEL = /^(.+?), (Today|Tomorrow|Now|in \d+ \w+|\d+ days? ago), /;

/** Returns the titles of the event cards that `queries` finds, in the order of the render tree. */
export function listCardTitles(queries = screen) {
  return queries
    .queryAllByLabelText(CARD_LABEL)
    .map((card) => CARD_LABEL.exec(card.props.accessibilityLabel)[1]);
}
