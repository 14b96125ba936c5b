import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, enterText, pressControl, renderApp } from './renderApp';

export const NEW_IDEA_LABEL = 'Add an idea';

/** Opens the detail of the birthday `sam`, which by default has the one idea `camera`. */
export function renderGiftIdeas(eventFields) {
  const giftIdeas = [{ id: 'camera', text: 'Camera' }];
  return renderApp({
    url: '/event/sam',
    events: [{ id: 'sam', category: 'birthday', giftIdeas, ...eventFields }, { id: 'other' }],
  });
}

export async function submitNewIdea(text) {
  enterText(NEW_IDEA_LABEL, text);
  fireEvent(screen.getByLabelText(NEW_IDEA_LABEL), 'submitEditing');
  await advanceTime();
}

/** Opens the editor of the idea `text` and types `newText`, without saving. */
export async function enterEditedText(text, newText) {
  await pressControl(`Edit ${text}`);
  enterText('Gift idea', newText);
}

export async function changeCategory(categoryLabel) {
  await pressControl('Edit');
  await pressControl(categoryLabel, 'radio');
  await pressControl('Save');
}

export function listIdeaTexts() {
  return screen.queryAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
}
