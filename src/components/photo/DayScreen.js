import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeletePrompts } from '../../hooks/useDeletePrompts';
import { usePhotosOn, useStores } from '../../hooks/useStores';
import { fullDay } from '../../i18n/dates';
import { size, space } from '../../utils/theme';
import { ADD_BUTTON_CLEARANCE } from '../common/AddButton';
import { Button, IconButton } from '../common/Button';
import { Placard } from '../common/Placard';
import { ActionBar, Screen } from '../common/Screen';
import { TopBar } from '../common/TopBar';
import { WhenLoaded } from '../common/WhenLoaded';
import { Words } from '../common/Words';
import { AddPhotosButton, IntakeProgress } from './PhotoIntake';
import { PhotoTile, TILE_MARGIN } from './PhotoTile';

function Tally({ count, selectedCount, onEndSelection }) {
  const { t } = useTranslation();
  return (
    <View style={styles.tally}>
      <Words kind="label" aria-live="polite">
        {selectedCount > 0 ? t('day.selected', { count: selectedCount }) : t('photo.count', { count })}
      </Words>
      {selectedCount > 0 ? (
        <IconButton label={t('day.endSelection')} icon="close" onPress={onEndSelection} />
      ) : (
        <Words kind="note" color="muted">
          {t('day.hint')}
        </Words>
      )}
    </View>
  );
}

function DayPhotos({ day }) {
  const { t } = useTranslation();
  const { photos, outbound } = useStores();
  const { confirmPhotos } = useDeletePrompts();
  const shown = usePhotosOn(day);
  const [selectedIds, setSelectedIds] = useState([]);
  const selected = shown.filter((photo) => selectedIds.includes(photo.id));
  const isSelecting = selected.length > 0;

  const toggle = (id) =>
    setSelectedIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
  const erase = async (doomed) => (await confirmPhotos(doomed.length)) && photos.erase(doomed);

  const renderTile = ({ item, index }) => (
    <PhotoTile
      photo={item}
      position={t('photo.position', { current: index + 1, total: shown.length })}
      isSelecting={isSelecting}
      isSelected={selected.includes(item)}
      onToggle={() => toggle(item.id)}
      onDelete={() => erase([item])}
    />
  );

  return (
    <>
      {shown.length === 0 ? (
        <Placard icon="images-outline" message={t('day.empty')} />
      ) : (
        <>
          <Tally
            count={shown.length}
            selectedCount={selected.length}
            onEndSelection={() => setSelectedIds([])}
          />
          <FlashList
            data={shown}
            numColumns={3}
            renderItem={renderTile}
            keyExtractor={(photo) => photo.id}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.grid}
          />
        </>
      )}
      {isSelecting ? (
        <ActionBar>
          <Button
            kind="danger"
            icon="trash-outline"
            label={t('common.delete')}
            style={styles.action}
            onPress={() => erase(selected)}
          />
          <Button
            kind="primary"
            icon="share-outline"
            label={t('common.share')}
            style={styles.action}
            onPress={() => outbound.sharePhotos(selected)}
          />
        </ActionBar>
      ) : (
        <AddPhotosButton day={day} />
      )}
    </>
  );
}

export function DayScreen({ day }) {
  const { photos } = useStores();
  return (
    <Screen>
      <TopBar title={fullDay(day)} />
      <WhenLoaded loader={photos.loader}>
        <IntakeProgress />
        <DayPhotos day={day} />
      </WhenLoaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tally: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.gutter,
  },
  grid: { paddingHorizontal: space.gutter - TILE_MARGIN, paddingBottom: ADD_BUTTON_CLEARANCE },
  action: { flexGrow: 1 },
});
