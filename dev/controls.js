import { get } from 'idb-keyval';
import { browserDevice } from './standIns';
import { pretendPhone } from './standIns/pretendPhone';

const { storage } = browserDevice;

/** A phone hides the badge of an app whose notifications are off. */
export const badgeOnIcon = ({ badge, notifications }) => (notifications === 'granted' ? badge : 0);

/** `window.preview`, which drives the preview from outside. docs/development.md lists the members. */
export const controls = {
  async seed({ memos = [], photos = [] }) {
    await Promise.all([...memos.map(storage.memos.put), ...photos.map(storage.photos.put)]);
  },
  stored: async () => ({
    memos: await storage.memos.getAll(),
    photos: await storage.photos.getAll(),
    settings: await storage.getSettings(),
  }),
  async readPhoto(id) {
    const photo = (await storage.photos.getAll()).find((record) => record.id === id);
    return photo && get(photo.fileUri);
  },
  set(switches) {
    pretendPhone.setState(switches);
  },
  get badge() {
    return badgeOnIcon(pretendPhone.getState());
  },
  get opened() {
    return pretendPhone.getState().opened;
  },
  get activity() {
    return pretendPhone.getState().activity;
  },
};
