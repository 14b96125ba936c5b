import { act, fireEvent, screen } from '@testing-library/react-native';

import { deleteGiftIdea } from '../../src/domain/events/giftIdeas';
import {
  changeCategory,
  enterEditedText,
  listIdeaTexts,
  NEW_IDEA_LABEL,
  renderGiftIdeas,
} from '../support/giftIdeaScreen';
import { advanceTime, enterText, pressControl } from '../support/renderApp';

describe.each([
  ['a new idea', () => enterText(NEW_IDEA_LABEL, 'Lens'), 'Add idea'],
  ['an edit', () => enterEditedText('Camera', 'Lens'), 'Save'],
])('the unsaved text of %s', (_, enterDraft, saveLabel) => {
  async function renderWithDraft() {
    const runtime = await renderGiftIdeas();
    await enterDraft();
    return runtime;
  }

  async function failSave() {
    const { services } = await renderWithDraft();
    jest.spyOn(services.storage, 'setItems').mockRejectedValueOnce(new Error('Disk full'));
    await pressControl(saveLabel);
  }

  test('stays beside an error after a failed save', async () => {
    await failSave();

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Lens')).toBeOnTheScreen();
  });

  test('can be saved after a failed save', async () => {
    await failSave();

    await pressControl(saveLabel);

    expect(listIdeaTexts()).toContain('Lens');
  });

  test('stays after Back and Keep editing', async () => {
    await renderWithDraft();

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('Lens')).toBeOnTheScreen();
  });

  test('lets the screen close after Back and Discard', async () => {
    await renderWithDraft();

    await pressControl('Back');
    await pressControl('Discard');

    expect(screen).toHavePathname('/');
  });

  test('stays while a notification opens another event', async () => {
    const { services } = await renderWithDraft();

    act(() => services.notifier.emitResponse('other'));
    await advanceTime();
    await pressControl('Back');

    expect(screen.getByDisplayValue('Lens')).toBeOnTheScreen();
  });

  test('does not keep the screen of a deleted event open', async () => {
    await renderWithDraft();

    await pressControl('Delete event');
    await pressControl('Delete');

    expect(screen).toHavePathname('/');
  });
});

test('text typed while an idea is being stored stays in the input', async () => {
  await renderGiftIdeas();
  enterText(NEW_IDEA_LABEL, 'Socks');

  fireEvent(screen.getByLabelText(NEW_IDEA_LABEL), 'submitEditing');
  enterText(NEW_IDEA_LABEL, 'SocksBo');
  await advanceTime();

  expect(screen.getByLabelText(NEW_IDEA_LABEL)).toHaveDisplayValue('Bo');
});

test('an edit stays when a second idea is opened', async () => {
  await renderGiftIdeas({ giftIdeas: [{ text: 'Camera' }, { text: 'Socks' }] });
  await enterEditedText('Camera', 'Lens');

  await pressControl('Edit Socks');

  expect(screen.getByDisplayValue('Lens')).toBeOnTheScreen();
});

test('Cancel discards an edit only after a confirmation', async () => {
  await renderGiftIdeas();
  await enterEditedText('Camera', 'Lens');

  await pressControl('Cancel');
  await pressControl('Discard');

  expect(listIdeaTexts()).toEqual(['Camera']);
});

test('an edit can be saved after another device deleted the idea', async () => {
  const { stores } = await renderGiftIdeas();
  const { updateRecord } = stores.events.getState();
  await enterEditedText('Camera', 'Lens');
  await act(() =>
    updateRecord('sam', (record, context) => deleteGiftIdea(record, 'camera', context)),
  );

  await pressControl('Save');

  expect(listIdeaTexts()).toEqual(['Lens']);
});

test('Back asks about text that a change of category has hidden', async () => {
  await renderGiftIdeas();
  enterText(NEW_IDEA_LABEL, 'Lens');
  await changeCategory('Work');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
