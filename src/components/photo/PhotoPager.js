import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useZoomPager } from '../../hooks/useZoomPager';
import { FITTED } from '../../services/zoom';
import { Words } from '../common/Words';

function Page({ photo, index, isCurrent, width, view, position }) {
  const { t } = useTranslation();
  const uri = usePhotoUri(photo);
  const placement = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? view.get() : FITTED;
    return {
      transform: [{ translateX: (index - position.get()) * width + x }, { translateY: y }, { scale }],
    };
  });

  return (
    <Animated.View
      testID={isCurrent ? 'photo-page' : undefined}
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, styles.page, placement]}
    >
      {uri === null && <Words color="muted">{t('photo.missing')}</Words>}
      {uri && (
        <Image
          source={uri}
          accessibilityLabel=""
          contentFit="contain"
          cachePolicy="memory"
          // Lap times must stay legible at 5×.
          allowDownscaling={!isCurrent}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Animated.View>
  );
}

/** Shows `photos[page]`, and mounts the previous and next photos off screen. */
export function PhotoPager({ photos, page, onPage }) {
  const { t } = useTranslation();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const { gesture, ...motion } = useZoomPager({
    photo: photos[page],
    page,
    pageCount: photos.length,
    frame,
    onPage,
  });
  const mountedIndexes = frame.width > 0 ? [page - 1, page + 1, page].filter((index) => photos[index]) : [];

  // Screen readers intercept swipes, so they change the page through accessibility actions.
  function handleAccessibilityAction({ nativeEvent }) {
    const targetIndex = nativeEvent.actionName === 'increment' ? page + 1 : page - 1;
    if (photos[targetIndex]) onPage(targetIndex);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="photo-frame"
        accessible
        accessibilityRole="adjustable"
        aria-label={photos[page].caption || t(`tag.${photos[page].tag}`)}
        aria-valuemin={1}
        aria-valuemax={photos.length}
        aria-valuenow={page + 1}
        aria-valuetext={t('photo.position', { current: page + 1, total: photos.length })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) => setFrame({ width: layout.width, height: layout.height })}
      >
        {mountedIndexes.map((index) => (
          <Page
            key={photos[index].id}
            photo={photos[index]}
            index={index}
            isCurrent={index === page}
            width={frame.width}
            {...motion}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 96, overflow: 'hidden', backgroundColor: 'black' },
  page: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
