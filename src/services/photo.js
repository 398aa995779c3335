import { isDay } from '../utils/days';
import { bisect, compareText } from '../utils/sorted';

export const PHOTO_TAGS = ['lapTime', 'raceResult', 'maintenance', 'part', 'circuit', 'other'];
export const PHOTOS_PER_IMPORT = 30;
export const JPEG_QUALITY = 0.92;

export const comparePhotos = (a, b) =>
  compareText(a.takenDate, b.takenDate) || compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

/** `photos` is in comparePhotos order, so the cost does not grow with the collection. */
export const photosOn = (photos, day) =>
  photos.slice(
    bisect(photos, (photo) => photo.takenDate < day),
    bisect(photos, (photo) => photo.takenDate <= day),
  );

export const bytesUsedBy = (photos) => photos.reduce((sum, photo) => sum + photo.byteSize, 0);

/** The day as the camera wrote it, if it did. EXIF's plain DateTime is a modification time. */
export const captureDay = (exif) =>
  [exif?.DateTimeOriginal, exif?.DateTimeDigitized]
    .map((written) => String(written).trim().slice(0, 10).replace(/[:/]/g, '-'))
    .find(isDay);

/** Relative to the document directory, which iOS moves when the app is updated. */
export const fileUriFor = (id) => `photos/${id}.jpg`;
