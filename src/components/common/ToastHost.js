import { useSegments } from 'expo-router';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { jumpTo } from '../../hooks/navigation';
import { PaletteContext, themedStyles } from '../../hooks/usePalette';
import { useStores } from '../../hooks/useStores';
import { useTabBarHeight } from '../../hooks/useTabBarHeight';
import { STATE_ICONS, corner, palettes, size, space } from '../../utils/theme';
import { ADD_BUTTON_CLEARANCE } from './AddButton';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

const DOUBLE_TAP_MS = 400;

function ToastCard({ toast: { lines, state, action }, onAction }) {
  const styles = useStyles();
  const [headline, ...details] = lines;
  const stateColor = palettes.dark.states[state]?.text;
  return (
    <View testID="toast" style={styles.card}>
      <View style={styles.message}>
        {state && <Icon name={STATE_ICONS[state]} color={stateColor} size={18} />}
        <View style={styles.lines}>
          <Words kind="label" numberOfLines={state ? 1 : undefined}>
            {headline}
          </Words>
          {details.map((line) => (
            <Words key={line} kind="detail" color={stateColor}>
              {line}
            </Words>
          ))}
        </View>
      </View>
      {action && (
        <Tappable style={styles.action} onPress={onAction}>
          <Words kind="strong" color="accent">
            {action.label}
          </Words>
        </Tappable>
      )}
    </View>
  );
}

/** Shows the current toast, always dark, within reach of a thumb. Mounted once, at the root. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useTabBarHeight();
  const { toasts } = useStores();
  const toast = useStore(toasts, (state) => state.toast);
  const isOnTab = useSegments()[0] === '(tabs)';
  // The second half of a double tap must not land on the row that the toast was covering.
  const [isShielding, setIsShielding] = useState(false);

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.lines.join('. '));
  }, [toast]);

  useEffect(() => {
    if (!isShielding) return undefined;
    const timer = setTimeout(() => setIsShielding(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isShielding]);

  function act() {
    const { run, href } = toast.action;
    setIsShielding(true);
    if (run) run();
    else jumpTo(href);
    toasts.dismiss();
  }

  const place = isOnTab
    ? { bottom: tabBarHeight + space.gutter, right: ADD_BUTTON_CLEARANCE - space.sm }
    : { bottom: insets.bottom + ADD_BUTTON_CLEARANCE, right: space.gutter };

  return (
    <KeyboardStickyView
      role="status"
      offset={{ opened: insets.bottom + space.lg }}
      style={[styles.dock, place]}
    >
      <PaletteContext value={palettes.dark}>
        {toast ? (
          <ToastCard toast={toast} onAction={act} />
        ) : (
          isShielding && <View collapsable={false} style={styles.shield} />
        )}
      </PaletteContext>
    </KeyboardStickyView>
  );
}

const useStyles = themedStyles((palette) => ({
  dock: { position: 'absolute', left: space.gutter, pointerEvents: 'box-none' },
  shield: { height: size.addButton },
  // Only the action takes touches, so that a row under the toast can take its second swipe.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: corner.field,
    backgroundColor: palette.well,
    boxShadow: palettes.light.lift,
    pointerEvents: 'box-none',
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 120,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: size.addButton - 2,
    padding: 7,
    paddingLeft: 14,
    pointerEvents: 'none',
  },
  lines: { flex: 1 },
  action: { paddingHorizontal: space.gutter },
}));
