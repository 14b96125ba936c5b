import { formatOccurrenceDate } from '../i18n/eventText';
import { useAgeText } from './useAgeText';
import { useCountdownText } from './useCountdownText';
import { useTranslator } from './useStores';

/** Returns a card's countdown, its date in `dateFormat`, and the sentence for screen readers. */
export function useOccurrenceTexts(occurrence, dateFormat) {
  const translator = useTranslator();
  const countdownText = useCountdownText(occurrence);
  const dateText = formatOccurrenceDate(translator, occurrence, dateFormat);
  const { title, category } = occurrence.event;
  const kindText = useAgeText(occurrence) ?? translator.getText(`category.${category}`);

  return {
    countdownText,
    dateText,
    accessibilityLabel: [title, countdownText, dateText, kindText].join(', '),
  };
}
