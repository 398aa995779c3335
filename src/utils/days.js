import dayjs from 'dayjs';

// A day is the text YYYY-MM-DD. It never passes through UTC, so no time zone can move it.

export const dayOf = (moment) => dayjs(moment).format('YYYY-MM-DD');

export const currentDay = () => dayOf(new Date());

/** Noon, because some zones skip midnight when the clocks change. */
export const noonOf = (day) => dayjs(`${day} 12:00`).toDate();

export const isDay = (text) => /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && dayOf(noonOf(text)) === text;

export const millisecondsToMidnight = () => dayjs().endOf('day').diff(dayjs()) + 1;

export const timestamp = () => new Date().toISOString();
