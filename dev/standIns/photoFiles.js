import { del, get, set } from 'idb-keyval';
import { JPEG_QUALITY } from '../../src/services/photo';
import { codedError } from '../../src/utils/errors';
import { unlessFull } from './pretendPhone';

const addresses = new Map();

async function decode(file) {
  try {
    return await createImageBitmap(file);
  } catch (error) {
    throw codedError('unreadable', error);
  }
}

export const photoFiles = {
  async save({ file }, fileUri) {
    const bitmap = await decode(file);
    const { width, height } = bitmap;
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d').drawImage(bitmap, 0, 0);
    bitmap.close();
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    await unlessFull(set)(fileUri, jpeg);
    return { width, height, byteSize: jpeg.size };
  },

  async locate(fileUri) {
    const jpeg = await get(fileUri);
    if (!jpeg) return null;
    if (!addresses.has(fileUri)) addresses.set(fileUri, URL.createObjectURL(jpeg));
    return addresses.get(fileUri);
  },

  remove: (fileUri) => del(fileUri),
};
