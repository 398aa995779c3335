import dayjs from 'dayjs';
import { noonOf } from '../utils/days';

// A month is the text YYYY-MM.

export const monthOf = (day) => day.slice(0, 7);

const startOf = (month) => dayjs(noonOf(`${month}-01`));

export const shiftMonth = (month, by) => startOf(month).add(by, 'month').format('YYYY-MM');

/** Rows of seven days from Sunday, with null outside the month. */
export function weeksOf(month) {
  const start = startOf(month);
  const lead = start.day();
  const length = start.daysInMonth();
  return Array.from({ length: Math.ceil((lead + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const date = week * 7 + weekday - lead + 1;
      return date >= 1 && date <= length ? `${month}-${String(date).padStart(2, '0')}` : null;
    }),
  );
}
