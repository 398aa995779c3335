import { useLocalSearchParams } from 'expo-router';
import { PhotoViewerScreen } from '../../src/components/photo/PhotoViewerScreen';

export { ScreenCrash as ErrorBoundary } from '../../src/components/common/CrashScreen';

export default function PhotoRoute() {
  return <PhotoViewerScreen id={useLocalSearchParams().id} />;
}
