import { useMemo } from 'react';

import { createOccurrence } from '../../domain/dates/occurrences';
import { EventCard } from '../events/EventCard';

/** An `EventCard` for the occurrence of `event` on `date`. */
export function OccurrenceCard({ event, date, ...props }) {
  const occurrence = useMemo(() => createOccurrence(event, date), [event, date]);
  return <EventCard occurrence={occurrence} {...props} />;
}
