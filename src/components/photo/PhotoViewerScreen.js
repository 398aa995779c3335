import { useNavigation } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { goBack } from '../../hooks/navigation';
import { useDeletePrompts } from '../../hooks/useDeletePrompts';
import { PaletteContext } from '../../hooks/usePalette';
import { usePhotosOn, useRecord, useStores } from '../../hooks/useStores';
import { palettes } from '../../utils/theme';
import { IconButton } from '../common/Button';
import { DeadEnd } from '../common/DeadEnd';
import { Screen } from '../common/Screen';
import { TopBar } from '../common/TopBar';
import { WhenLoaded } from '../common/WhenLoaded';
import { PhotoDetails } from './PhotoDetails';
import { PhotoPager } from './PhotoPager';

function Viewer({ photo, onErase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbound } = useStores();
  const sameDay = usePhotosOn(photo.takenDate);
  const page = sameDay.indexOf(photo);
  const [previous, next] = [sameDay[page - 1], sameDay[page + 1]];
  const turnTo = useCallback(
    (index) => navigation.setParams({ id: sameDay[index].id }),
    [navigation, sameDay],
  );

  return (
    <>
      <TopBar title={t('photo.position', { current: page + 1, total: sameDay.length })}>
        <IconButton
          label={t('common.share')}
          icon="share-outline"
          onPress={() => outbound.sharePhotos([photo])}
        />
        <IconButton
          label={t('photo.delete')}
          icon="trash-outline"
          color="danger"
          onPress={() => onErase(next ?? previous)}
        />
      </TopBar>
      <PhotoPager photos={sameDay} page={page} onPage={turnTo} />
      <PhotoDetails photo={photo} />
    </>
  );
}

function LoadedViewer({ id }) {
  const navigation = useNavigation();
  const { photos } = useStores();
  const { confirmPhotos } = useDeletePrompts();
  const photo = useRecord(photos, id);
  const [erasedId, setErasedId] = useState(null);

  async function erase(neighbour) {
    if (!(await confirmPhotos(1))) return;
    setErasedId(id);
    if (!(await photos.erase([photo]))) return;
    if (neighbour) navigation.setParams({ id: neighbour.id });
    else goBack();
  }

  if (!photo && id !== erasedId) return <DeadEnd messageKey="photo.gone" />;
  return (
    <PaletteContext value={palettes.dark}>
      <StatusBar style="light" />
      <KeyboardAvoidingView behavior="padding" style={styles.backing}>
        <Screen>{photo && <Viewer photo={photo} onErase={erase} />}</Screen>
      </KeyboardAvoidingView>
    </PaletteContext>
  );
}

export function PhotoViewerScreen({ id }) {
  return (
    <WhenLoaded loader={useStores().photos.loader}>
      <LoadedViewer id={id} />
    </WhenLoaded>
  );
}

const styles = StyleSheet.create({
  backing: { flex: 1, backgroundColor: palettes.dark.page },
});
