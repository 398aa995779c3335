import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../../hooks/usePalette';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { abbreviate } from '../../utils/text';
import { TAG_ICONS, corner, space } from '../../utils/theme';
import { IconDisc } from '../common/IconDisc';
import { Tappable } from '../common/Tappable';
import { Words } from '../common/Words';
import { Thumbnail } from './Thumbnail';

export const TILE_MARGIN = 3;

export function PhotoTile({ photo, position, isSelecting, isSelected, onToggle, onDelete }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const uri = usePhotoUri(photo);
  const isMissing = uri === null;
  const labelParts = [
    isMissing && t('photo.missing'),
    position,
    t(`tag.${photo.tag}`),
    abbreviate(photo.caption),
  ];

  function handlePress() {
    if (isSelecting) onToggle();
    else if (isMissing) onDelete();
    else router.navigate(`/photo/${photo.id}`);
  }

  return (
    <Tappable
      testID="photo-tile"
      accessibilityState={{ selected: isSelected }}
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'select', label: t('day.select') }]}
      onAccessibilityAction={onToggle}
      style={[styles.tile, isMissing ? styles.textTile : styles.imageTile]}
      onPress={handlePress}
      onLongPress={onToggle}
    >
      {isMissing ? (
        <Words kind="note" color="muted" style={styles.missing}>
          {t('photo.missing')}
        </Words>
      ) : (
        <>
          <Thumbnail uri={uri} />
          <IconDisc name={TAG_ICONS[photo.tag]} diameter={28} color="ink" fill="card" style={styles.tag} />
        </>
      )}
      {isSelected && (
        <View style={[StyleSheet.absoluteFill, styles.selected]}>
          <IconDisc name="checkmark-sharp" diameter={26} color="onInk" fill="accent" />
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    margin: TILE_MARGIN,
    overflow: 'hidden',
    borderRadius: corner.tile,
    backgroundColor: palette.well,
  },
  imageTile: { aspectRatio: 1 },
  // No aspectRatio, so that the tile grows with the system text size.
  textTile: { flexGrow: 1, minHeight: 92 },
  missing: { paddingVertical: space.xs, textAlign: 'center' },
  tag: { position: 'absolute', left: 6, bottom: 6 },
  selected: {
    alignItems: 'flex-end',
    padding: 3,
    borderWidth: 3,
    borderColor: palette.accent,
    borderRadius: corner.tile,
  },
}));
