import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { themedStyles } from '../../hooks/usePalette';
import { useStores } from '../../hooks/useStores';
import { readPostLimit } from '../../services/memoForm';
import { countCharacters } from '../../utils/text';
import { space } from '../../utils/theme';
import { Button } from '../common/Button';
import { Words } from '../common/Words';

function Counter({ editor }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = countCharacters(useStore(editor, ({ form }) => form.body));
  const limit = useStore(editor, ({ form }) => readPostLimit(form).value);
  const isOver = Boolean(limit) && count > limit;
  return (
    <View style={styles.counter}>
      <Words testID="memo-counter" kind="label" color={isOver ? 'danger' : 'muted'}>
        {limit ? `${count} / ${limit}` : t('editor.characters', { count })}
      </Words>
      {isOver && (
        <Words kind="note" color="danger">
          {t('editor.overLimit', { count: count - limit })}
        </Words>
      )}
    </View>
  );
}

/** The live character count and Copy body. */
export function BodyTools({ editor }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { outbound } = useStores();
  const isEmpty = useStore(editor, ({ form }) => form.body === '');
  return (
    <View style={styles.tools}>
      <Counter editor={editor} />
      <Button
        kind="link"
        icon="copy-outline"
        label={t('editor.copyBody')}
        disabled={isEmpty}
        onPress={() => outbound.copy(editor.getState().form.body)}
      />
    </View>
  );
}

/** The same tools on top of the keyboard, which can cover the foot of a tall body. */
export function BodyToolsOnKeyboard({ editor }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.onKeyboard}>
      <BodyTools editor={editor} />
    </KeyboardStickyView>
  );
}

const useStyles = themedStyles((palette) => ({
  tools: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  counter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    flexShrink: 1,
  },
  onKeyboard: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: space.gutter,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.card,
  },
}));
