import { router } from 'expo-router';

export function openEvent(eventId) {
  router.navigate(`/event/${eventId}`);
}

/** Opens the editor for a new event, on `date` if it is given. */
export function openNewEvent(date) {
  router.navigate({ pathname: '/event/new', params: date === undefined ? {} : { date } });
}
