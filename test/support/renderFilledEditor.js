import { enterText, renderApp } from './renderApp';

/** Opens the editor for a new event that has a title and a date. */
export async function renderFilledEditor({ date = '2027-01-10', ...config } = {}) {
  const runtime = await renderApp({ url: `/event/new?date=${date}`, ...config });
  enterText('Title', 'Sam');
  return runtime;
}
