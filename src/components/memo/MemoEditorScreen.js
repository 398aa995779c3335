import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { goBack } from '../../hooks/navigation';
import { useMemoEditorActions } from '../../hooks/useMemoEditorActions';
import { themedStyles } from '../../hooks/usePalette';
import { useStores } from '../../hooks/useStores';
import { openMemoEditor } from '../../store/memoEditor';
import { size, space } from '../../utils/theme';
import { Button, IconButton } from '../common/Button';
import { DeadEnd } from '../common/DeadEnd';
import { FormScroller } from '../common/FormScroller';
import { Icon } from '../common/Icon';
import { Notice, SaveFailureNotice } from '../common/Notice';
import { ActionBar, Screen } from '../common/Screen';
import { TopBar } from '../common/TopBar';
import { Words } from '../common/Words';
import { BodyToolsOnKeyboard } from './BodyTools';
import { EditorFields } from './EditorFields';

function AutosaveMark({ editor }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!useStore(editor, ({ fields, failure }) => Boolean(fields) && !failure)) return null;
  return (
    <View style={styles.autosave}>
      <Icon name="checkmark-circle-outline" size={16} color="muted" />
      <Words kind="note" color="muted">
        {t('editor.autosave')}
      </Words>
    </View>
  );
}

/** A separate component, because useMemoEditorActions re-renders its caller on every autosave. */
function EditorActionBar({ editor }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { erase, duplicate } = useMemoEditorActions(editor);
  return (
    <ActionBar>
      <IconButton
        label={t('editor.delete')}
        icon="trash-outline"
        color="danger"
        style={styles.deleteButton}
        onPress={erase}
      />
      <Button label={t('editor.duplicate')} style={styles.wideButton} onPress={duplicate} />
      <Button kind="primary" label={t('common.close')} style={styles.wideButton} onPress={goBack} />
    </ActionBar>
  );
}

function Editor({ editor }) {
  const { t } = useTranslation();
  const [isInBody, setIsInBody] = useState(false);
  const areToolsOnKeyboard = useKeyboardState((keyboard) => keyboard.isVisible) && isInBody;

  return (
    <Screen>
      <TopBar title={t(editor.original ? 'editor.editMemo' : 'editor.newMemo')}>
        <AutosaveMark editor={editor} />
      </TopBar>
      {editor.isFromDraft && <Notice message={t('draft.restored')} />}
      <SaveFailureNotice form={editor} />
      <FormScroller>
        <EditorFields editor={editor} showsBodyTools={!areToolsOnKeyboard} onBodyFocus={setIsInBody} />
      </FormScroller>
      <EditorActionBar editor={editor} />
      {areToolsOnKeyboard && <BodyToolsOnKeyboard editor={editor} />}
    </Screen>
  );
}

export function MemoEditorScreen({ id, newCategory }) {
  const stores = useStores();
  const [editor] = useState(() => openMemoEditor(stores, id, newCategory));
  return editor ? <Editor editor={editor} /> : <DeadEnd messageKey="editor.gone" />;
}

const useStyles = themedStyles((palette) => ({
  autosave: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.sm },
  deleteButton: { width: size.control, minHeight: size.control, borderWidth: 1, borderColor: palette.danger },
  wideButton: { flexGrow: 1 },
}));
