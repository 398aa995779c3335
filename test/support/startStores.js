import { createStores } from '../../src/store';
import { createFakeDevice, createPhoneWithMemos } from './fakePhone';

/** Advances the fake clock by `durationMs` and runs all pending promise callbacks. */
export function advanceTime(durationMs) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function flushPromises() {
  return advanceTime(0);
}

/** Starts a new app process on `phone`. The previous one is killed: its timers and listeners never fire. */
export async function startStores(phone) {
  const now = Date.now();
  jest.clearAllTimers();
  // clearAllTimers also rewinds the fake clock.
  jest.setSystemTime(now);
  phone.appState.removeAllListeners();
  const stores = createStores(createFakeDevice(phone));
  stores.start();
  await flushPromises();
  return stores;
}

export async function startWithMemos(memos, phoneOverrides) {
  const phone = await createPhoneWithMemos(memos, phoneOverrides);
  return { phone, stores: await startStores(phone) };
}

export function getToastLines(stores) {
  return stores.toasts.getState().toast?.lines ?? [];
}
