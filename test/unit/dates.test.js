import { fullDay, naturalDay } from '../../src/i18n/dates';
import { shiftMonth, weeksOf } from '../../src/services/calendar';
import { captureDay } from '../../src/services/photo';
import { dayOf } from '../../src/utils/days';

describe.each(['Asia/Tokyo', 'America/Los_Angeles'])('in %s', (timeZone) => {
  beforeEach(() => globalThis.setTimeZone(timeZone));

  test.each(['2026:03:08 00:10:00', '2026:03:08 23:50:00'])(
    'the capture time %s keeps its day',
    (exifTime) => {
      expect(captureDay({ DateTimeOriginal: exifTime })).toBe('2026-03-08');
    },
  );

  test('DateTimeDigitized replaces a zeroed DateTimeOriginal', () => {
    const exif = { DateTimeOriginal: '0000:00:00 00:00:00', DateTimeDigitized: '2026:05:01 09:00:00' };
    expect(captureDay(exif)).toBe('2026-05-01');
  });

  test.each([
    null,
    {},
    { DateTimeOriginal: '0000:00:00 00:00:00' },
    { DateTimeOriginal: '2026:02:30 10:00:00' },
    { DateTimeOriginal: '    :  :     :  :  ' },
    { DateTime: '2026:05:01 09:00:00' },
  ])('the EXIF data %j has no capture date', (exif) => {
    expect(captureDay(exif)).toBeUndefined();
  });

  test.each([
    ['2027-01-15', 'Today'],
    ['2027-01-14', 'Yesterday'],
    ['2027-01-05', 'Jan 5'],
    ['2026-12-31', 'Dec 31, 2026'],
  ])('on 2027-01-15, %s is shown as %s', (day, expectedText) => {
    expect(naturalDay(day, '2027-01-15')).toBe(expectedText);
  });

  test('a full date has the right weekday', () => {
    expect(fullDay('2027-01-01')).toBe('Fri, Jan 1, 2027');
  });

  test('the month grid starts on Sunday', () => {
    expect(weeksOf('2027-01')[0]).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
  });

  test('the month grid includes a leap day', () => {
    expect(weeksOf('2028-02').flat().findLast(Boolean)).toBe('2028-02-29');
  });

  test('the month before January is in the previous year', () => {
    expect(shiftMonth('2027-01', -1)).toBe('2026-12');
  });
});

test.each([
  ['Asia/Tokyo', '2027-01-16'],
  ['America/Los_Angeles', '2027-01-15'],
])('20:00 UTC on 2027-01-15 in %s is the local day %s', (timeZone, expectedDay) => {
  globalThis.setTimeZone(timeZone);
  expect(dayOf('2027-01-15T20:00:00.000Z')).toBe(expectedDay);
});
