import { t } from '../i18n';
import { shortDay } from '../i18n/dates';
import { PHOTOS_PER_IMPORT } from '../services/photo';
import { currentDay } from '../utils/days';
import { TIME_TO_READ_MS } from './toasts';

/** Says how many photos were saved, where they went if not to the day on screen, and why any were not. */
export function intakeToast({ offered, saved, unreadable, refused }, dayOnScreen) {
  const elsewhere = saved.map((photo) => photo.takenDate).filter((day) => day !== dayOnScreen);
  const [otherDay, ...moreDays] = new Set(elsewhere);
  const lines = [];

  if (saved.length === offered) lines.push(t('intake.saved', { count: offered }));
  else if (offered > 1) lines.push(t('intake.savedSome', { saved: saved.length, offered }));
  if (otherDay) {
    const day = shortDay(otherDay, currentDay());
    const days = moreDays.length > 0 ? t('intake.severalDays', { day, count: moreDays.length }) : day;
    const key = elsewhere.length === saved.length ? 'intake.allLanded' : 'intake.someLanded';
    lines.push(t(key, { days, photos: elsewhere.length }));
  }
  if (refused > 0) lines.push(t('storage.photoNotSaved'));
  if (unreadable > 0) lines.push(t('intake.unreadable', { count: unreadable }));
  if (offered > PHOTOS_PER_IMPORT) lines.push(t('intake.tooMany', { limit: PHOTOS_PER_IMPORT }));

  const isAsExpected = saved.length === offered && !otherDay;
  return {
    lines,
    action: otherDay && { label: t('intake.view'), href: `/day/${otherDay}` },
    duration: isAsExpected ? undefined : TIME_TO_READ_MS * Math.ceil(lines.length / 2),
  };
}
