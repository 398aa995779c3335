import { MEMO_CATEGORIES, MEMO_STATES } from './memo';
import { PHOTO_TAGS } from './photo';
import { SEARCH_ENGINES } from './webSearch';

// What a stored record must hold for the screens to show it. These run on every record at start-up.

const isText = (value) => typeof value === 'string';

const hasMemoFields = (record) =>
  isText(record.title) &&
  isText(record.body) &&
  MEMO_STATES.includes(record.state) &&
  MEMO_CATEGORIES.includes(record.category);

export const isMemo = (record) =>
  hasMemoFields(record) && isText(record.partNumber ?? '') && isText(record.updatedAt);

export const isMemoDraft = ({ form }) =>
  isText(form?.partNumber) && isText(form.charLimit) && hasMemoFields(form);

export const isCaptionDraft = ({ form }) => isText(form?.caption);

export const namesFile = (record) => isText(record.fileUri);

export const isPhoto = (record) =>
  namesFile(record) &&
  isText(record.takenDate) &&
  isText(record.caption) &&
  isText(record.createdAt) &&
  PHOTO_TAGS.includes(record.tag) &&
  record.width > 0 &&
  record.height > 0 &&
  Number.isFinite(record.byteSize);

export const isSettings = (record) =>
  typeof record.badgeEnabled === 'boolean' &&
  Number.isInteger(record.defaultPostLimit) &&
  Object.hasOwn(SEARCH_ENGINES, record.searchEngine);
