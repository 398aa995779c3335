import { fireEvent, screen, within } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { BodyToolsOnKeyboard } from '../../src/components/memo/BodyTools';
import { palettes } from '../../src/utils/theme';
import { openStorage } from '../support/fakePhone';
import { aMemo } from '../support/records';
import { flushUpdates, pressButton, pressElement, renderWithMemos } from '../support/renderApp';

const POST_TEXT = '走行会ありがとう!!🏁🏎';
const memo = aMemo({ title: 'Race day', category: 'post', charLimit: 10, partNumber: 'MZW-438' });
let phone;

beforeEach(async () => {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible: true }));
  phone = await renderWithMemos([memo]);
  await pressElement(screen.getByText('Race day'));
});

test('Copy puts the part number on the clipboard', async () => {
  await pressButton('Copy');
  expect(phone.clipboardText).toBe('MZW-438');
  expect(screen.getByTestId('toast')).toHaveTextContent('Copied');
});

test('Search web opens the search URL', async () => {
  await pressButton('Search web');
  expect(phone.openedUrls).toEqual(['https://www.google.com/search?q=MZW-438']);
});

test('the counter is red over the limit', () => {
  fireEvent.changeText(screen.getByTestId('memo-body'), POST_TEXT);
  expect(screen.getByText('12 / 10')).toHaveStyle({ color: palettes.light.danger });
});

test('a body over the limit is saved on back', async () => {
  fireEvent.changeText(screen.getByTestId('memo-body'), POST_TEXT);
  await pressButton('Back');
  expect(await openStorage(phone).memos.getAll()).toMatchObject([{ body: POST_TEXT }]);
});

test('the counter moves above the keyboard while the body has focus', () => {
  fireEvent(screen.getByTestId('memo-body'), 'focus');
  const keyboardBar = within(screen.UNSAFE_getByType(BodyToolsOnKeyboard));
  expect(keyboardBar.getByTestId('memo-counter')).toHaveTextContent('0 / 10');
});

test('an autosave does not write back to the input, which would break IME composition', async () => {
  fireEvent.changeText(screen.getByTestId('memo-body'), 'そうこう');
  await flushUpdates(1000);
  const { value, defaultValue, maxLength } = screen.getByTestId('memo-body').props;
  expect({ value, defaultValue, maxLength }).toEqual({ defaultValue: '' });
});

test('back with an empty title asks before discarding', async () => {
  fireEvent.changeText(screen.getByTestId('memo-title'), ' ');
  await pressButton('Back');
  expect(screen.getByText('Discard empty memo?')).toBeVisible();
});

test('back with full storage asks before leaving', async () => {
  phone.isStorageFull = true;
  fireEvent.changeText(screen.getByTestId('memo-body'), POST_TEXT);
  await pressButton('Back');
  expect(screen.getByText('Leave without saving?')).toBeVisible();
});
