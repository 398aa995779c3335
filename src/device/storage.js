import {
  isCaptionDraft,
  isMemo,
  isMemoDraft,
  isPhoto,
  isSettings,
  namesFile,
} from '../services/recordShapes';
import { FACTORY_SETTINGS } from '../services/settings';
import { codedError } from '../utils/errors';
import { createSerialQueue } from '../utils/serialQueue';

// docs/architecture.md describes this format. Changing it takes a new version and a migration.
const FORMAT_VERSION = 1;
// iOS keeps values of up to 1,024 characters in one file that every write rewrites.
const SHORTEST_VALUE = 1025;
// Android writes a value of over 2 MB but can never read it back.
const LARGEST_VALUE_BYTES = 1_900_000;

function bucketOf(id) {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) hash = (hash * 31 + id.charCodeAt(index)) % 65_521;
  return (hash % 256).toString(16).padStart(2, '0');
}

/** The entries of a stored value, or null if it is damaged. */
function parseBucket(text) {
  try {
    const entries = JSON.parse(text);
    return Array.isArray(entries) ? entries : null;
  } catch {
    return null;
  }
}

const isFromNewerRelease = (key) => Number(/^pitflag\/(\d+)\//.exec(key)?.[1]) > FORMAT_VERSION;

/** The app's storage interface over AsyncStorage, or anything with its methods. */
export function createStorage(keyValues) {
  const enqueue = createSerialQueue();
  const damagedKeys = new Set();

  /** A damaged value is never written to: its bucket carries on under the next key. */
  async function openBucket(key) {
    const entries = parseBucket((await keyValues.getItem(key)) ?? '[]');
    if (entries) return { key, entries };
    damagedKeys.add(key);
    return openBucket(`${key}+`);
  }

  async function writeBucket(key, entries) {
    if (entries.length === 0) return keyValues.removeItem(key);
    const text = JSON.stringify(entries).padEnd(SHORTEST_VALUE);
    if (new TextEncoder().encode(text).length > LARGEST_VALUE_BYTES) throw codedError('tooLarge');
    return keyValues.setItem(key, text);
  }

  function collection(name, hasShape = () => true) {
    const prefix = `pitflag/${FORMAT_VERSION}/${name}/`;
    const isWhole = (entry) => typeof entry?.id === 'string' && hasShape(entry);

    async function readAll() {
      const keys = await keyValues.getAllKeys();
      if (keys.some(isFromNewerRelease)) throw codedError('newerFormat');
      const ownKeys = keys.filter((key) => key.startsWith(prefix));
      const records = [];
      for (const [key, text] of await keyValues.multiGet(ownKeys)) {
        const entries = parseBucket(text);
        const whole = entries?.filter(isWhole) ?? [];
        if (whole.length !== entries?.length) damagedKeys.add(key);
        records.push(...whole);
      }
      return records;
    }

    async function replace(id, record) {
      const { key, entries } = await openBucket(prefix + bucketOf(id));
      const others = entries.filter((entry) => entry?.id !== id || !isWhole(entry));
      if (record) await writeBucket(key, [...others, record]);
      else if (others.length < entries.length) await writeBucket(key, others);
    }

    return {
      getAll: () => enqueue(readAll),
      put: (record) => enqueue(() => replace(record.id, record)),
      remove: (id) => enqueue(() => replace(id)),
    };
  }

  const settings = collection('settings', isSettings);

  return {
    memos: collection('memos', isMemo),
    photos: collection('photos', isPhoto),
    memoDrafts: collection('memoDrafts', isMemoDraft),
    captionDrafts: collection('captionDrafts', isCaptionDraft),
    looseFiles: collection('looseFiles', namesFile),
    flags: collection('flags'),
    async getSettings() {
      const [{ id, ...values } = FACTORY_SETTINGS] = await settings.getAll();
      return values;
    },
    setSettings: (values) => settings.put({ id: 'settings', ...values }),
    /** The keys of the damaged values met so far. */
    getDamaged: () => [...damagedKeys],
  };
}
