import { t } from '../i18n';
import { comparePhotos, fileUriFor } from '../services/photo';
import { logFailure } from '../utils/errors';
import { createSerialQueue } from '../utils/serialQueue';
import { createLoader } from './loader';
import { createRecordStore } from './records';

/**
 * Photo records and their files, kept in step. A file is listed as loose while it is being added or
 * deleted, so that a stop half-way can be tidied. No other file is ever deleted for lacking a
 * record: Android recreates a database that it cannot open, empty.
 */
export function createPhotos({ device, toasts, damage }) {
  const { looseFiles } = device.storage;
  const photos = createRecordStore(device.storage.photos, comparePhotos);
  const drafts = createRecordStore(device.storage.captionDrafts);
  const enqueue = createSerialQueue();
  let lastAddedAt = 0;

  const loader = createLoader(async () => {
    await Promise.all([photos.load(), drafts.load()]);
    damage.check();
  });

  async function tidy({ id, fileUri }) {
    if (!photos.find(id)) {
      await device.photoFiles.remove(fileUri);
      await drafts.remove(id);
    }
    await looseFiles.remove(id);
  }

  const whileLoose = (file, work) =>
    enqueue(async () => {
      await looseFiles.put(file);
      try {
        return await work();
      } finally {
        await tidy(file).catch(logFailure('tidy a photo file'));
      }
    });

  async function revise(id, fields) {
    const photo = photos.find(id);
    if (photo) await photos.put({ ...photo, ...fields });
  }

  return {
    ...photos,
    drafts,
    loader,
    revise,
    change: (id, fields) => toasts.attempt(() => revise(id, fields), t('storage.changeNotSaved')),

    add(image, { takenDate, source }) {
      const id = device.newId();
      const file = { id, fileUri: fileUriFor(id) };
      return whileLoose(file, async () => {
        const measures = await device.photoFiles.save(image, file.fileUri);
        // Never the same instant twice, so that a day keeps the order in which photos were chosen.
        lastAddedAt = Math.max(Date.now(), lastAddedAt + 1);
        const createdAt = new Date(lastAddedAt).toISOString();
        const photo = { ...file, ...measures, takenDate, tag: 'other', caption: '', source, createdAt };
        await photos.put(photo);
        return photo;
      });
    },

    erase: (doomed) =>
      toasts.attempt(async () => {
        for (const { id, fileUri } of doomed) await whileLoose({ id, fileUri }, () => photos.remove(id));
      }, t('storage.photoNotDeleted')),

    tidyAfterStop: () =>
      enqueue(async () => {
        const files = await looseFiles.getAll();
        if (files.length === 0 || !(await loader.load())) return;
        for (const file of files) await tidy(file);
      }),
  };
}
