import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useStores } from '../../hooks/useStores';
import { MEMO_CATEGORIES } from '../../services/memo';
import { trimPartNumber } from '../../services/validation';
import { space } from '../../utils/theme';
import { Button } from '../common/Button';
import { ChipGroup } from '../common/ChipGroup';
import { Field, Labelled } from '../common/Field';
import { BodyTools } from './BodyTools';
import { StatePicker } from './StatePicker';

// Each field subscribes to its own slice of the editor, so that a keystroke redraws almost nothing.

function TextEntry({ editor, name, ...props }) {
  const { t } = useTranslation();
  const problem = useStore(
    editor,
    // A new memo is not told off for having no title before anything is typed.
    useShallow(({ form, problems }) =>
      form !== editor.initialForm || editor.isFromDraft ? problems[name] : null,
    ),
  );
  return (
    <Field
      label={t(`editor.${name}`)}
      initialText={editor.getState().form[name]}
      problem={problem}
      onChangeText={(text) => editor.change({ [name]: text })}
      {...props}
    />
  );
}

function Choice({ editor, name, as: Picker, ...props }) {
  const { t } = useTranslation();
  const value = useStore(editor, ({ form }) => form[name]);
  const label = t(`editor.${name}`);
  return (
    <Labelled label={label}>
      <Picker
        label={label}
        value={value}
        onChange={(chosen) => editor.change({ [name]: chosen })}
        {...props}
      />
    </Labelled>
  );
}

function PartNumberTools({ editor }) {
  const { t } = useTranslation();
  const { outbound } = useStores();
  const partNumber = useStore(editor, ({ form }) => trimPartNumber(form.partNumber));
  const look = { kind: 'soft', disabled: partNumber === '', style: styles.tool };
  return (
    <View style={styles.tools}>
      <Button
        {...look}
        icon="copy-outline"
        label={t('editor.copy')}
        onPress={() => outbound.copy(partNumber)}
      />
      <Button
        {...look}
        icon="globe-outline"
        label={t('editor.searchWeb')}
        onPress={() => outbound.searchWeb(partNumber)}
      />
    </View>
  );
}

export function EditorFields({ editor, showsBodyTools, onBodyFocus }) {
  const { t } = useTranslation();
  const category = useStore(editor, ({ form }) => form.category);
  const categories = MEMO_CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }));
  const body = useRef(null);

  return (
    <>
      <TextEntry
        editor={editor}
        name="title"
        testID="memo-title"
        placeholder={t(`editor.titleExample.${category}`)}
        autoFocus={!editor.original}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => body.current.focus()}
      />
      <Choice editor={editor} name="state" as={StatePicker} />
      <Choice editor={editor} name="category" as={ChipGroup} options={categories} />
      <TextEntry
        ref={body}
        editor={editor}
        name="body"
        testID="memo-body"
        placeholder={t(`editor.bodyExample.${category}`)}
        multiline
        style={styles.body}
        onFocus={() => onBodyFocus(true)}
        onBlur={() => onBodyFocus(false)}
      >
        {showsBodyTools && <BodyTools editor={editor} />}
      </TextEntry>
      {category === 'post' && (
        <TextEntry editor={editor} name="charLimit" placeholder={t('editor.noLimit')} inputMode="numeric" />
      )}
      <TextEntry
        editor={editor}
        name="partNumber"
        testID="memo-part-number"
        placeholder={t('editor.partNumberExample')}
        autoCapitalize="characters"
        autoCorrect={false}
      >
        <PartNumberTools editor={editor} />
      </TextEntry>
    </>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 136, maxHeight: 268 },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: 2 },
  tool: { flexGrow: 1, minWidth: '46%' },
});
