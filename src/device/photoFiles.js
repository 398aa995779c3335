import { File, FileMode, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY } from '../services/photo';
import { codedError } from '../utils/errors';

const fileAt = (fileUri) => new File(Paths.document, fileUri);

/** Deleting a missing file throws. */
function deleteIfThere(file) {
  if (file.exists) file.delete();
}

/** Encoding afresh turns the pixels upright and leaves all metadata behind. */
async function encodeJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  let bitmap;
  try {
    bitmap = await context.renderAsync();
    return await bitmap.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } catch (error) {
    throw bitmap ? error : codedError('unreadable', error);
  } finally {
    // A 12 MP bitmap takes 48 MB, too much to leave to the garbage collector.
    bitmap?.release();
    context.release();
  }
}

/** Android reports success even when the disk filled up part-way. */
function hasJpegEnding(file) {
  if (file.size < 2) return false;
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = file.size - 2;
    const [marker, endOfImage] = handle.readBytes(2);
    return marker === 0xff && endOfImage === 0xd9;
  } finally {
    handle.close();
  }
}

export const photoFiles = {
  async save(image, fileUri) {
    const { uri, width, height } = await encodeJpeg(image.uri);
    try {
      if (!hasJpegEnding(new File(uri))) throw codedError('truncated');
      const target = fileAt(fileUri);
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(uri).move(target);
      return { width, height, byteSize: target.size };
    } finally {
      // A fresh File, because move() repoints the one it is called on.
      deleteIfThere(new File(uri));
    }
  },

  /** An address to show or share, or null when the file is gone. */
  async locate(fileUri) {
    const file = fileAt(fileUri);
    return file.exists ? file.uri : null;
  },

  remove: async (fileUri) => deleteIfThere(fileAt(fileUri)),
};
