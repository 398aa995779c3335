import { logFailure } from '../utils/errors';
import { createRecordStore } from './records';

/** The app's notes to itself. Failing to store one must not stop what the user is doing. */
export function createFlags({ device }) {
  const flags = createRecordStore(device.storage.flags);

  return {
    ...flags,
    raise(id, details) {
      const flag = { ...details, id };
      flags.keepInMemory(flag);
      return flags.put(flag).catch(logFailure(`store the flag ${id}`));
    },
    lower: (id) => flags.remove(id).catch(logFailure(`clear the flag ${id}`)),
  };
}
