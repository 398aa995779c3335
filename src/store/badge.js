import { createStore } from 'zustand';
import { countByState } from '../services/memo';
import { logFailure } from '../utils/errors';
import { createSerialQueue } from '../utils/serialQueue';

/** The only path to the icon badge: it follows the memos and the settings. */
export function createBadge({ device, startup, memos, settings, flags }) {
  const store = createStore(() => ({ isDenied: false }));
  const enqueue = createSerialQueue();
  let onIcon = null;
  let openEditors = 0;

  const wantedCount = () =>
    settings.getState().badgeEnabled ? countByState(memos.getState().records).undecided : 0;

  // Android reports "never asked" as denied, so the app keeps its own flag.
  const hasAsked = () => Boolean(flags.find('badgeAsked'));

  async function apply(isStale) {
    if (!startup.getState().isReady) return;
    const mustAsk = !hasAsked() && openEditors === 0 && wantedCount() > 0;
    if (mustAsk) {
      await device.badge.requestPermission();
      await flags.raise('badgeAsked');
    }
    if (!mustAsk && !isStale && wantedCount() === onIcon) return;

    onIcon = null;
    const isAllowed = await device.badge.isAllowed();
    store.setState({ isDenied: hasAsked() && !isAllowed });
    const count = wantedCount();
    if (isAllowed) {
      await device.badge.setCount(count);
      onIcon = count;
    }
  }

  const sync = (isStale) => enqueue(() => apply(isStale)).catch(logFailure('set the badge'));

  return {
    ...store,
    start() {
      const stops = [
        ...[startup, memos, settings].map((source) => source.subscribe(() => sync(false))),
        // While away, the user may have changed the permission or dismissed Android's notification.
        device.lifecycle.onForeground(() => sync(true)),
      ];
      return () => stops.forEach((stop) => stop());
    },
    /** Puts off the permission prompt until the returned function is called. */
    deferPrompt() {
      openEditors += 1;
      return () => {
        openEditors -= 1;
        sync(false);
      };
    },
  };
}
