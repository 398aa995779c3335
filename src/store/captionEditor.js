import { t } from '../i18n';
import { gatherReadings, readCaption } from '../services/validation';
import { createAutosave } from './autosave';

/** Edits one photo's caption. It is bound to `id`, so a delayed save never writes to another photo. */
export function openCaptionEditor({ device, photos, toasts }, { id, caption }) {
  const autosave = createAutosave({
    id,
    initialForm: photos.drafts.find(id)?.form ?? { caption },
    read: (form) => gatherReadings({ caption: readCaption(form.caption) }),
    commit: (fields) => photos.revise(id, fields),
    isBlank: () => !photos.find(id),
    drafts: photos.drafts,
    lifecycle: device.lifecycle,
  });

  return {
    ...autosave,
    attach() {
      const detachAutosave = autosave.attach();
      return async () => {
        await detachAutosave();
        // Changing the page unmounts the field together with its failure notice.
        if (autosave.getState().failure) toasts.warn(t('storage.captionNotSaved'));
      };
    },
  };
}
