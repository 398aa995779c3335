import { createStore } from 'zustand';
import { t } from '../i18n';
import { PHOTOS_PER_IMPORT, captureDay } from '../services/photo';
import { currentDay } from '../utils/days';
import { logFailure } from '../utils/errors';
import { createSerialQueue } from '../utils/serialQueue';
import { intakeToast } from './intakeToast';

/** Brings photos in from the camera or the library. `progress` is { current, total } meanwhile. */
export function createPhotoIntake({ device, photos, flags, toasts }) {
  const store = createStore(() => ({ progress: null }));
  const enqueue = createSerialQueue();

  async function saveAll(images, { source, fallbackDay, dayOnScreen }) {
    const accepted = images.slice(0, PHOTOS_PER_IMPORT);
    const outcome = { offered: images.length, saved: [], unreadable: 0, refused: 0 };
    await photos.loader.load();
    for (const [index, image] of accepted.entries()) {
      store.setState({ progress: { current: index + 1, total: accepted.length } });
      try {
        outcome.saved.push(
          await photos.add(image, { source, takenDate: captureDay(image.exif) ?? fallbackDay }),
        );
      } catch (error) {
        outcome[error.code === 'unreadable' ? 'unreadable' : 'refused'] += 1;
      }
    }
    store.setState({ progress: null });
    toasts.show(intakeToast(outcome, dayOnScreen));
    for (const image of images) await device.picker.release(image).catch(logFailure('delete a picked copy'));
  }

  async function receive(images, target) {
    await flags.lower('pickerOpen');
    if (images.length > 0) await enqueue(() => saveAll(images, target));
  }

  return {
    ...store,

    /** `source` is 'camera' or 'import'. Resolves to { isCameraDenied }. */
    async addFrom(source, dayOnScreen) {
      const isCamera = source === 'camera';
      const target = () => ({ source, fallbackDay: (!isCamera && dayOnScreen) || currentDay() });
      // Android may kill the app while the camera or the picker is in front.
      await flags.raise('pickerOpen', target());
      let images = [];
      let isCameraDenied = false;
      try {
        images = await (isCamera ? device.picker.takePhoto() : device.picker.choosePhotos(PHOTOS_PER_IMPORT));
      } catch (error) {
        isCameraDenied = error.code === 'cameraDenied';
        if (!isCameraDenied) toasts.warn(t(isCamera ? 'intake.cameraFailed' : 'intake.pickerFailed'));
      }
      await receive(images, { ...target(), dayOnScreen });
      return { isCameraDenied };
    },

    async resumeInterrupted() {
      const target = flags.find('pickerOpen') ?? { source: 'camera', fallbackDay: currentDay() };
      await receive(await device.picker.takeInterrupted(), target);
    },
  };
}
