import { useEffect, useEffectEvent } from 'react';
import { Platform, View } from 'react-native';

/** Unlike the preset's mock, this calls `onDismiss` when it closes on iOS, as the native Modal does. */
export default function FakeModal({ visible, onDismiss, children }) {
  const emitDismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!visible && Platform.OS === 'ios') emitDismiss();
  }, [visible]);
  return visible ? <View aria-modal>{children}</View> : null;
}
