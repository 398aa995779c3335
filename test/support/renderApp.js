import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { App } from '../../src/App';
import { createFakeDevice, createPhoneWithMemos } from './fakePhone';
import { advanceTime } from './startStores';

const ROW_WIDTH = 358;

const BAR_COLORS = { red: '#D92D20', amber: '#F5A623', green: '#557A65' };

/** Advances the fake clock by `durationMs` and renders the resulting updates. */
export function flushUpdates(durationMs = 50) {
  return act(() => advanceTime(durationMs));
}

export async function renderApp(phone) {
  render(<App device={createFakeDevice(phone)} />);
  await flushUpdates();
}

export async function renderWithMemos(memos, phoneOverrides) {
  const phone = await createPhoneWithMemos(memos, phoneOverrides);
  await renderApp(phone);
  return phone;
}

export async function pressElement(element) {
  fireEvent.press(element);
  await flushUpdates();
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

export async function createMemo(title) {
  await pressButton('Add memo');
  fireEvent.changeText(screen.getByTestId('memo-title'), title);
  await pressButton('Back');
}

/** Drags the only row of the list horizontally by `distanceX` pixels and releases it. */
export async function swipeRow(distanceX) {
  const layout = { x: 0, y: 0, width: ROW_WIDTH, height: 78 };
  fireEvent(screen.getByTestId('memo-row'), 'layout', { nativeEvent: { layout } });
  const start = { x: ROW_WIDTH / 2, absoluteX: ROW_WIDTH / 2, absoluteY: 300, velocityX: 0 };
  const end = { ...start, absoluteX: start.absoluteX + distanceX };
  await act(async () => {
    fireGestureHandler(screen.UNSAFE_getByType(GestureDetector).props.gesture, [
      { ...start, state: State.BEGAN },
      { ...start, state: State.ACTIVE },
      { ...end, state: State.ACTIVE },
      { ...end, state: State.END },
    ]);
  });
  await flushUpdates(500);
}

export function expectBarColor(colorName) {
  expect(screen.getByTestId('state-bar')).toHaveStyle({ backgroundColor: BAR_COLORS[colorName] });
}
