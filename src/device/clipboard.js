import { setStringAsync } from 'expo-clipboard';
import { codedError } from '../utils/errors';

export const clipboard = {
  async copy(text) {
    if (!(await setStringAsync(text))) throw codedError('notCopied');
  },
};
