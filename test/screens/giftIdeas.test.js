import { fireEvent, screen } from '@testing-library/react-native';

import {
  changeCategory,
  enterEditedText,
  listIdeaTexts,
  NEW_IDEA_LABEL,
  renderGiftIdeas,
  submitNewIdea,
} from '../support/giftIdeaScreen';
import { enterText, pressControl } from '../support/renderApp';

describe('adding', () => {
  test('lists several ideas in a row, newest first', async () => {
    await renderGiftIdeas();

    await submitNewIdea('Socks');
    await submitNewIdea('%{text} $& <b>');

    expect(listIdeaTexts()).toEqual(['%{text} $& <b>', 'Socks', 'Camera']);
  });

  test('empties the input', async () => {
    await renderGiftIdeas();

    await submitNewIdea('Socks');

    expect(screen.getByLabelText(NEW_IDEA_LABEL)).toHaveDisplayValue('');
  });

  test('keeps the keyboard open', async () => {
    await renderGiftIdeas();

    enterText(NEW_IDEA_LABEL, 'Socks');

    expect(screen.getByLabelText(NEW_IDEA_LABEL)).toHaveProp('submitBehavior', 'submit');
  });

  test('stores one idea on a double tap', async () => {
    await renderGiftIdeas();
    enterText(NEW_IDEA_LABEL, 'Socks');

    fireEvent.press(screen.getByRole('button', { name: 'Add idea' }));
    await pressControl('Add idea');

    expect(listIdeaTexts()).toEqual(['Socks', 'Camera']);
  });

  test('ignores blank text', async () => {
    await renderGiftIdeas();

    await submitNewIdea('  ');

    expect(listIdeaTexts()).toEqual(['Camera']);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    [1, 201, 'Enter an idea of up to 200 characters.'],
    [200, 1, 'An event holds up to 200 ideas. Delete one to make room.'],
  ])('with %i ideas, refuses text of length %i', async (ideaCount, length, expectedMessage) => {
    await renderGiftIdeas({ giftIdeas: Array(ideaCount).fill({}) });

    await submitNewIdea('a'.repeat(length));

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(NEW_IDEA_LABEL)).toHaveDisplayValue('a'.repeat(length));
  });
});

describe('editing', () => {
  test('replaces the text', async () => {
    await renderGiftIdeas();
    await enterEditedText('Camera', 'Lens');

    await pressControl('Save');

    expect(listIdeaTexts()).toEqual(['Lens']);
  });

  test.each([0, 201])('refuses text of length %i', async (length) => {
    await renderGiftIdeas();

    await enterEditedText('Camera', 'a'.repeat(length));

    expect(screen.getByText('Enter an idea of up to 200 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('cancels without a question if nothing changed', async () => {
    await renderGiftIdeas();
    await pressControl('Edit Camera');

    await pressControl('Cancel');

    expect(listIdeaTexts()).toEqual(['Camera']);
  });
});

describe('ticking', () => {
  test.each([
    [false, 'Gift ideas · 1 of 1 bought'],
    [true, 'Gift ideas · 0 of 1 bought'],
  ])('inverts bought: %s', async (bought, expectedTitle) => {
    await renderGiftIdeas({ giftIdeas: [{ text: 'Camera', bought }] });

    await pressControl('Camera', 'checkbox');

    expect(screen.getByRole('checkbox', { checked: !bought })).toBeOnTheScreen();
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('reports a failed save', async () => {
    const { services } = await renderGiftIdeas();
    services.storage.isFailing = true;

    await pressControl('Camera', 'checkbox');

    expect(screen.getByRole('checkbox')).not.toBeChecked();
    expect(services.toast.messages).toEqual(['That didn’t work. Please try again.']);
  });
});

test.each([
  ['Delete', []],
  ['Cancel', ['Camera']],
])('answering the delete dialog with %s leaves %j', async (answer, expectedTexts) => {
  await renderGiftIdeas();
  await pressControl('Delete Camera');

  await pressControl(answer);

  expect(listIdeaTexts()).toEqual(expectedTexts);
});

test('changing the category to Work hides the ideas', async () => {
  await renderGiftIdeas();

  await changeCategory('Work');

  expect(listIdeaTexts()).toEqual([]);
});

test('hidden ideas return when the category becomes Anniversary', async () => {
  await renderGiftIdeas();
  await changeCategory('Work');

  await changeCategory('Anniversary');

  expect(listIdeaTexts()).toEqual(['Camera']);
});
