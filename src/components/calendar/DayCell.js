import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../hooks/usePalette';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { formatDayWithWeekday } from '../../i18n/dates';
import { corner } from '../../utils/theme';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { Words } from '../common/Words';
import { Thumbnail } from '../photo/Thumbnail';

function Marker({ photos }) {
  const styles = useStyles();
  const uri = usePhotoUri(photos[0]);
  return (
    <View style={styles.marker}>
      {uri === null ? <Icon name="image-outline" color="muted" /> : <Thumbnail uri={uri} />}
      <View style={styles.count}>
        <Words testID="photo-count" kind="tag" color="onInk" maxFontSizeMultiplier={1.4}>
          {photos.length}
        </Words>
      </View>
    </View>
  );
}

export function DayCell({ day, photos, isToday }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const photoCount = photos.length;
  const labelParts = [
    isToday && t('date.today'),
    formatDayWithWeekday(day),
    photoCount > 0 && t('photo.count', { count: photoCount }),
  ];
  return (
    <Tappable
      testID={`day-${day}`}
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={[styles.cell, isToday && styles.today]}
      onPress={() => router.navigate(`/day/${day}`)}
    >
      <Words kind={isToday ? 'label' : 'detail'} color={isToday ? 'accent' : 'ink'}>
        {Number(day.slice(8))}
      </Words>
      {photoCount > 0 && <Marker photos={photos} />}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  cell: {
    flex: 1,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 4,
    borderRadius: corner.tile,
  },
  today: { backgroundColor: palette.accentSoft },
  marker: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 9,
    backgroundColor: palette.well,
  },
  count: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    minWidth: 17,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderTopLeftRadius: 8,
    backgroundColor: palette.ink,
  },
}));
