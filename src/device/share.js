import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import MultiShare from 'react-native-share';

const JPEG = 'image/jpeg';

const copiesFolder = () => new Directory(Paths.cache, 'shared-photos');

/** On Android, react-native-share can serve files only from the cache. */
async function copyToCache(uri) {
  const folder = copiesFolder();
  folder.create({ intermediates: true, idempotent: true });
  const original = new File(uri);
  const copy = new File(folder, original.name);
  await original.copy(copy, { overwrite: true });
  return copy.uri;
}

export const share = {
  async sendPhotos(uris) {
    // expo-sharing takes only one file.
    if (uris.length === 1) return shareAsync(uris[0], { mimeType: JPEG, UTI: 'public.jpeg' });
    const urls = Platform.OS === 'android' ? await Promise.all(uris.map(copyToCache)) : uris;
    return MultiShare.open({ urls, type: JPEG, failOnCancel: false });
  },

  /** Left until the next start, since the receiving app reads the copies in its own time. */
  async clearCopies() {
    const folder = copiesFolder();
    if (folder.exists) folder.delete();
  },
};
