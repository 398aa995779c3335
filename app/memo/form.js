import { Redirect, useLocalSearchParams } from 'expo-router';
import { MemoEditorScreen } from '../../src/components/memo/MemoEditorScreen';
import { newMemoHref } from '../../src/hooks/navigation';
import { useStores } from '../../src/hooks/useStores';

export { ScreenCrash as ErrorBoundary } from '../../src/components/common/CrashScreen';

export default function MemoFormRoute() {
  const { device } = useStores();
  const { id, new: newCategory } = useLocalSearchParams();
  if (typeof id !== 'string' || id === '') return <Redirect href={newMemoHref(device.newId())} />;
  return <MemoEditorScreen key={id} id={id} newCategory={newCategory} />;
}
