import { File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { codedError } from '../utils/errors';

// At quality 1 the picker copies the original bytes, so the image is encoded only once, by photoFiles.
const OPTIONS = { mediaTypes: ['images'], exif: true, quality: 1 };

const imagesOf = (result) => (result?.assets ?? []).map(({ uri, exif }) => ({ uri, exif }));

export const picker = {
  async takePhoto() {
    // iOS rejects unless permission was granted first.
    if (!(await requestCameraPermissionsAsync()).granted) throw codedError('cameraDenied');
    try {
      return imagesOf(await launchCameraAsync(OPTIONS));
    } catch (error) {
      // Android 7 to 9 ask for storage permission at this point.
      throw error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? codedError('cameraDenied', error) : error;
    }
  },

  async choosePhotos(limit) {
    const result = await launchImageLibraryAsync({
      ...OPTIONS,
      allowsMultipleSelection: true,
      orderedSelection: true,
      // Android's older chooser ignores the limit and the library then drops the rest unannounced.
      // One spare place lets the app see that there were too many.
      selectionLimit: Platform.OS === 'android' ? limit + 1 : limit,
    });
    return imagesOf(result);
  },

  /** What was taken or chosen while Android had killed the app. It is handed over once. */
  takeInterrupted: async () => imagesOf(await getPendingResultAsync()),

  /** Deletes the picker's copy, which still holds the location. */
  async release({ uri }) {
    // For a file of unknown type Android hands over the user's original instead.
    if (!uri.startsWith(Paths.cache.uri)) return;
    const copy = new File(uri);
    if (copy.exists) copy.delete();
  },
};
