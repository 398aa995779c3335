import { File, Paths } from 'expo-file-system';

// Under jest-expo, expo-file-system runs on the in-memory native mock that the package ships.

export function createFile(directory, name, bytes = [0]) {
  const file = new File(directory, name);
  file.create({ intermediates: true });
  file.write(Uint8Array.from(bytes));
  return file;
}

export function clearFileSystem() {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
}
