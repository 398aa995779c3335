import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { openStorage } from '../support/fakePhone';
import { aMemo } from '../support/records';
import {
  createMemo,
  expectBarColor,
  flushUpdates,
  pressButton,
  renderWithMemos,
  swipeRow,
} from '../support/renderApp';

const EMPTY_MESSAGE = 'No memos yet. Tap + to add your first part, job or setup.';
const SWIPE_HINT = 'Swipe right to change state, left to delete';

describe('with no memos', () => {
  test('the list shows the empty message', async () => {
    await renderWithMemos([]);
    expect(screen.getByText(EMPTY_MESSAGE)).toBeVisible();
  });

  test('a new memo is red and sets the badge to 1', async () => {
    const phone = await renderWithMemos([]);
    await createMemo('Spur gear 64T');
    expectBarColor('red');
    expect(phone.badgeCount).toBe(1);
  });
});

describe('with one undecided memo', () => {
  const memo = aMemo({ title: 'Spur', body: 'Club shop\nTwo', partNumber: 'MZW-438' });
  let phone;

  async function fireRowAction(actionName) {
    fireEvent(screen.getByText('Spur'), 'accessibilityAction', { nativeEvent: { actionName } });
    await flushUpdates();
  }

  beforeEach(async () => {
    phone = await renderWithMemos([memo]);
  });

  test('the row shows title, first line, category, date and part number', () => {
    expect(screen.getByTestId('memo-row')).toHaveTextContent(/^SpurClub shopPurchaseJun 15, 2025MZW-438/);
  });

  test('a swipe right turns it amber and clears the badge', async () => {
    await swipeRow(170);
    expectBarColor('amber');
    expect(phone.badgeCount).toBe(0);
  });

  test('a second swipe turns it green', async () => {
    await swipeRow(170);
    await swipeRow(170);
    expectBarColor('green');
  });

  test('Undo restores the colour and the badge', async () => {
    await swipeRow(170);
    await pressButton('Undo');
    expectBarColor('red');
    expect(phone.badgeCount).toBe(1);
  });

  test.each([
    [170, 1],
    [40, 0],
  ])('a drag of %i px gives %i haptic ticks', async (distanceX, expectedCount) => {
    await swipeRow(distanceX);
    expect(phone.hapticCount).toBe(expectedCount);
  });

  test('the toast is announced to screen readers', async () => {
    await swipeRow(170);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Spur. On hold');
  });

  test('the hint is removed after the first swipe', async () => {
    expect(screen.getByText(SWIPE_HINT)).toBeVisible();
    await swipeRow(170);
    await flushUpdates(3000);
    expect(screen.queryByText(SWIPE_HINT)).toBeNull();
  });

  test('a swipe left deletes after confirmation', async () => {
    await swipeRow(-170);
    await pressButton('Delete');
    expect(await openStorage(phone).memos.getAll()).toEqual([]);
  });

  test('cancelling the confirmation keeps the memo', async () => {
    await swipeRow(-170);
    await pressButton('Cancel');
    expect(await openStorage(phone).memos.getAll()).toEqual([memo]);
  });

  test('the state button advances the state', async () => {
    await pressButton('Undecided. Change to On hold');
    expectBarColor('amber');
  });

  test('the "next state" accessibility action advances the state', async () => {
    await fireRowAction('advance');
    expectBarColor('amber');
  });

  test('the "delete" accessibility action asks for confirmation by title', async () => {
    await fireRowAction('delete');
    expect(screen.getByText('Delete “Spur”?')).toBeVisible();
  });
});

test('searching for "DIFF" lists only the memo with "diff" in its body', async () => {
  await renderWithMemos([aMemo(), aMemo({ title: 'Service', body: 'rear diff' }), aMemo()]);
  fireEvent.changeText(screen.getByTestId('memo-search'), 'DIFF');
  await flushUpdates();
  expect(screen.getByTestId('memo-row')).toHaveTextContent(/^Service/);
});

test('"Today" becomes "Yesterday" at midnight', async () => {
  jest.setSystemTime(new Date('2027-01-15T23:59:58Z'));
  await renderWithMemos([aMemo({ updatedAt: '2027-01-15T09:00:00.000Z' })]);
  await flushUpdates(2000);
  expect(screen.getByTestId('memo-row')).toHaveTextContent(/Yesterday/);
});
