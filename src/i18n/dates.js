import dayjs from 'dayjs';
import 'dayjs/locale/ja';
import { dayOf, noonOf } from '../utils/days';
import { i18n, t } from '.';

const format = (day, pattern) =>
  dayjs(noonOf(day))
    .locale(i18n.language)
    .format(t(`date.${pattern}`));

export const monthName = (month) => format(`${month}-01`, 'month');

export const fullDay = (day) => format(day, 'full');

export const formatDayWithWeekday = (day) => format(day, 'withWeekday');

/** "Jan 5", with the year when it is not this one. */
export const shortDay = (day, today) =>
  format(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');

export function naturalDay(day, today) {
  if (day === today) return t('date.today');
  if (day === dayOf(dayjs(noonOf(today)).subtract(1, 'day'))) return t('date.yesterday');
  return shortDay(day, today);
}
