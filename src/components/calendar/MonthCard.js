import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../hooks/usePalette';
import { useRecords, useStores } from '../../hooks/useStores';
import { monthName } from '../../i18n/dates';
import { shiftMonth, weeksOf } from '../../services/calendar';
import { photosOn } from '../../services/photo';
import { corner, size, space } from '../../utils/theme';
import { IconButton } from '../common/Button';
import { Words } from '../common/Words';
import { DayCell } from './DayCell';

export function MonthCard({ month, today, onMonth }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const allPhotos = useRecords(useStores().photos);
  const weeks = weeksOf(month).map((week) =>
    week.map((day) => ({ day, photos: day ? photosOn(allPhotos, day) : [] })),
  );
  const count = weeks.flat().reduce((sum, { photos }) => sum + photos.length, 0);
  const turn = (by) => () => onMonth(shiftMonth(month, by));

  return (
    <>
      <View style={styles.card}>
        <View style={styles.row}>
          <IconButton label={t('calendar.previous')} icon="chevron-back" onPress={turn(-1)} />
          <Words role="heading" aria-level={2} aria-live="polite" kind="heading" style={styles.column}>
            {monthName(month)}
          </Words>
          <IconButton label={t('calendar.next')} icon="chevron-forward" onPress={turn(1)} />
        </View>
        <View aria-hidden style={[styles.row, styles.weekdays]}>
          {t('date.weekdays')
            .split(' ')
            .map((initial, weekday) => (
              <Words key={weekday} kind="tag" color="muted" style={styles.column}>
                {initial}
              </Words>
            ))}
        </View>
        {weeks.map((week, index) => (
          <View key={index} style={styles.week}>
            {week.map(({ day, photos }, weekday) =>
              day ? (
                <DayCell key={weekday} day={day} photos={photos} isToday={day === today} />
              ) : (
                <View key={weekday} style={styles.outside} />
              ),
            )}
          </View>
        ))}
      </View>
      <Words kind="detail" color="muted">
        {count > 0 ? t('photo.count', { count }) : t('calendar.empty')}
      </Words>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  // On the narrowest phones the gutters give way, so that each day stays as wide as a thumb.
  card: {
    width: '92%',
    minWidth: 7 * size.touch + 2 * (space.xs + 1),
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: corner.card,
    backgroundColor: palette.card,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingVertical: space.sm },
  week: { flexDirection: 'row', paddingVertical: 2, borderTopWidth: 1, borderTopColor: palette.hairline },
  column: { flex: 1, textAlign: 'center' },
  outside: { flex: 1 },
}));
