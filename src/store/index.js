import { logFailure } from '../utils/errors';
import { createBadge } from './badge';
import { createClock } from './clock';
import { createDamageReport } from './damage';
import { createDialogs } from './dialogs';
import { createFlags } from './flags';
import { createLoader } from './loader';
import { createMemoList } from './memoList';
import { createMemos } from './memos';
import { createOutbound } from './outbound';
import { createPhotoIntake } from './photoIntake';
import { createPhotos } from './photos';
import { createSettings } from './settings';
import { createSwipes } from './swipes';
import { createToasts } from './toasts';

/** Builds every store around one device. Nothing is read or written until `start`. */
export function createStores(device) {
  const toasts = createToasts();
  const dialogs = createDialogs();
  const clock = createClock({ device });
  const flags = createFlags({ device });
  const damage = createDamageReport({ device, flags });
  const settings = createSettings({ device, toasts });
  const memos = createMemos({ device, toasts });
  const swipes = createSwipes({ memos, toasts, flags });
  const memoList = createMemoList({ memos, swipes, flags });
  const photos = createPhotos({ device, toasts, damage });
  const photoIntake = createPhotoIntake({ device, photos, flags, toasts });
  const outbound = createOutbound({ device, settings, toasts });

  // Photo records are left out: they are read when a screen first needs them.
  const startup = createLoader(async () => {
    await Promise.all([memos.load(), memos.drafts.load(), settings.load(), flags.load()]);
    damage.check();
    photos.tidyAfterStop().catch(logFailure('tidy photo files'));
    photoIntake.resumeInterrupted().catch(logFailure('resume an import'));
    device.share.clearCopies().catch(logFailure('clear shared copies'));
  });
  const badge = createBadge({ device, startup, memos, settings, flags });

  function start() {
    const stops = [clock.start(), badge.start(), memoList.release, toasts.dismiss];
    startup.load();
    return () => stops.forEach((stop) => stop());
  }

  return {
    device,
    start,
    startup,
    toasts,
    dialogs,
    clock,
    damage,
    settings,
    memos,
    swipes,
    memoList,
    badge,
    photos,
    photoIntake,
    outbound,
  };
}
