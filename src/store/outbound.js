import { t } from '../i18n';
import { searchAddress } from '../services/webSearch';

/** Every way that something leaves the app. Each is started by the user. */
export function createOutbound({ device, settings, toasts }) {
  async function copy(text, confirmation = t('editor.copied')) {
    if (await toasts.attempt(() => device.clipboard.copy(text), t('editor.notCopied')))
      toasts.say(confirmation);
  }

  async function tryToOpen(address) {
    try {
      if (!(await device.browser.isOnline())) return false;
      await device.browser.open(address);
      return true;
    } catch {
      return false;
    }
  }

  return {
    copy,
    async searchWeb(partNumber) {
      const isOpen = await tryToOpen(searchAddress(settings.getState().searchEngine, partNumber));
      if (!isOpen) await copy(partNumber, t('editor.offline'));
    },
    sharePhotos: (photos) =>
      toasts.attempt(async () => {
        const located = await Promise.all(photos.map((photo) => device.photoFiles.locate(photo.fileUri)));
        const uris = located.filter(Boolean);
        const missing = photos.length - uris.length;
        if (missing > 0) toasts.warn(t('photo.missingNotShared', { count: missing }));
        if (uris.length > 0) await device.share.sendPhotos(uris);
      }, t('photo.notShared')),
  };
}
