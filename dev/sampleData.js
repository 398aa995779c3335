import dayjs from 'dayjs';
import { newMemo } from '../src/services/memo';
import { fileUriFor } from '../src/services/photo';
import { dayOf } from '../src/utils/days';
import { drawPicture } from './samplePictures';

const MEMOS = [
  ['undecided', 'purchase', 0, 'Spur gear 64T', 'Stripped two teeth in the A-main', 'MZW-438'],
  ['undecided', 'maintenance', 0, 'Rebuild rear diff', 'Leaking at the outdrive\nRefill with 3000 cSt'],
  ['undecided', 'purchase', 1, 'Bearings 5×8×2.5mm', 'Eight, rubber sealed', 'TRA5114'],
  [
    'onHold',
    'setup',
    2,
    'TT-02 on carpet',
    'FDR 5.2, ride height 5.5 mm\nSprings: blue front, yellow rear\nCamber −1.5°',
  ],
  ['onHold', 'post', 3, '走行会レポート', '走行会ありがとう!!🏁🏎 ベストラップ更新しました'],
  ['done', 'purchase', 5, 'アルミダンパー', 'フロント用 2本', 'OP.1393'],
  ['done', 'maintenance', 12, 'Glue new tyres', '28R on dish wheels'],
  ['done', 'other', 40, 'Club transponder number', '7731902'],
];

const PHOTOS = [
  [0, 'lapTime', 'Best lap so far'],
  [0, 'circuit', 'New carpet layout'],
  [0, 'raceResult', 'Second in the A-main'],
  [0, 'part', 'The 64T spur'],
  [2, 'part', 'Pinion after ten packs'],
  [4, 'circuit', 'Outdoor track'],
  [4, 'lapTime', ''],
  [18, 'raceResult', 'Club round 4'],
];

// Fixed ids, so that loading the samples twice does not double them.
const sampleId = (index) => `5a3b1e00-0000-4000-8000-${String(index).padStart(12, '0')}`;

const ago = (days, seconds) => dayjs().subtract(days, 'day').subtract(seconds, 'second').toISOString();

export async function storeSampleData({ storage, photoFiles }) {
  for (const [index, [state, category, days, title, body, partNumber = null]] of MEMOS.entries()) {
    const fields = { state, category, title, body, partNumber, charLimit: category === 'post' ? 140 : null };
    await storage.memos.put(newMemo(sampleId(index), fields, ago(days, index)));
  }
  for (const [index, [days, tag, caption]] of PHOTOS.entries()) {
    const id = sampleId(100 + index);
    const fileUri = fileUriFor(id);
    const createdAt = ago(days, PHOTOS.length - index);
    const measures = await photoFiles.save({ file: await drawPicture(tag, index) }, fileUri);
    await storage.photos.put({
      id,
      fileUri,
      ...measures,
      takenDate: dayOf(createdAt),
      tag,
      caption,
      source: 'import',
      createdAt,
    });
  }
}
