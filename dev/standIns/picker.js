import exifr from 'exifr/dist/full.umd';
import { codedError } from '../../src/utils/errors';
import { pretendPhone } from './pretendPhone';

function chooseFiles(attributes) {
  const input = Object.assign(
    document.createElement('input'),
    { type: 'file', accept: 'image/*', hidden: true },
    attributes,
  );
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

/** The dates under the names, and in the unparsed form, that the phone's picker gives them. */
async function readExif(file) {
  const tags = await exifr.parse(file, { reviveValues: false }).catch(() => null);
  return { DateTimeOriginal: tags?.DateTimeOriginal, DateTimeDigitized: tags?.CreateDate };
}

export const picker = {
  async takePhoto() {
    if (pretendPhone.getState().camera === 'denied') throw codedError('cameraDenied');
    return (await chooseFiles({ capture: 'environment' })).map((file) => ({ file }));
  },
  async choosePhotos() {
    const files = await chooseFiles({ multiple: true });
    return Promise.all(files.map(async (file) => ({ file, exif: await readExif(file) })));
  },
  // A browser is never killed behind its file chooser, and makes no copies.
  takeInterrupted: async () => [],
  release: async () => {},
};
