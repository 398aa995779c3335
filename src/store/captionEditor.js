import { gatherReadings, readCaption } from '../services/validation';
import { createAutosave } from './autosave';

/** The caption of one photo. Bound to its id, so that a late save cannot land on the next photo. */
export function openCaptionEditor({ device, photos }, { id, caption }) {
  return createAutosave({
    id,
    initialForm: photos.drafts.find(id)?.form ?? { caption },
    read: (form) => gatherReadings({ caption: readCaption(form.caption) }),
    commit: (fields) => photos.revise(id, fields),
    isBlank: () => !photos.find(id),
    drafts: photos.drafts,
    lifecycle: device.lifecycle,
  });
}
