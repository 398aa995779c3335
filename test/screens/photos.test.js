import { fireEvent, screen, within } from '@testing-library/react-native';
import { flushUpdates, pressButton, pressElement, renderWithMemos } from '../support/renderApp';

let phone;

function queryPhotoCount(day) {
  return within(screen.getByTestId(`day-${day}`)).queryByTestId('photo-count');
}

async function openFirstPhoto() {
  await pressElement(screen.getAllByTestId('photo-tile')[0]);
}

async function firePagerAction(actionName) {
  fireEvent(screen.getByTestId('photo-frame'), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}

beforeEach(async () => {
  phone = await renderWithMemos([], { pickedImages: [{ uri: 'first.heic' }, { uri: 'second.heic' }] });
  await pressElement(screen.getByRole('tab', { name: 'Calendar' }));
  await pressElement(screen.getByTestId('day-2027-01-05'));
  await pressButton('Add photos');
  await pressButton('Import');
});

test('undated imports mark the open day', async () => {
  await pressButton('Back');
  expect(queryPhotoCount('2027-01-05')).toHaveTextContent('2');
});

test('changing the date moves the photo to that day', async () => {
  phone.pickedDay = '2027-01-07';
  await openFirstPhoto();
  await pressButton('Tue, Jan 5, 2027');
  await pressButton('Back');
  await pressButton('Back');
  expect(queryPhotoCount('2027-01-07')).toHaveTextContent('1');
});

test('a long press marks the tile as selected for screen readers', () => {
  fireEvent(screen.getAllByTestId('photo-tile')[0], 'longPress');
  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('1 of 2, Other');
});

test('Share passes the file to the share sheet', async () => {
  await openFirstPhoto();
  await pressButton('Share');
  expect(phone.sharedUris).toEqual(['file:///documents/photos/id-1.jpg']);
});

test.each([
  ['increment', '2 of 2'],
  ['decrement', '1 of 2'],
])('on the first photo, the accessibility action "%s" shows photo %s', async (actionName, expectedTitle) => {
  await openFirstPhoto();
  await firePagerAction(actionName);
  expect(screen.getByRole('heading')).toHaveTextContent(expectedTitle);
});

test('a caption that fails to save on a page change is reported', async () => {
  await openFirstPhoto();
  phone.isStorageFull = true;
  fireEvent.changeText(screen.getByLabelText('Caption'), 'Best lap');
  await firePagerAction('increment');
  expect(screen.getByTestId('toast')).toHaveTextContent('Not enough storage; caption not saved');
});
