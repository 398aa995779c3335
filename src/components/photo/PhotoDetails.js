import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useStores, useToday } from '../../hooks/useStores';
import { fullDay, shortDay } from '../../i18n/dates';
import { PHOTO_TAGS } from '../../services/photo';
import { openCaptionEditor } from '../../store/captionEditor';
import { isDay } from '../../utils/days';
import { TAG_ICONS, space } from '../../utils/theme';
import { Button } from '../common/Button';
import { ChipGroup } from '../common/ChipGroup';
import { Field } from '../common/Field';
import { SaveFailureNotice } from '../common/Notice';
import { Words } from '../common/Words';

function Caption({ photo }) {
  const { t } = useTranslation();
  const stores = useStores();
  const [editor] = useState(() => openCaptionEditor(stores, photo));
  const problem = useStore(editor, ({ problems }) => problems.caption);
  useSavingForm(editor);

  return (
    <Field
      label={t('photo.caption')}
      placeholder={t('photo.captionExample')}
      initialText={editor.initialForm.caption}
      problem={problem}
      multiline
      style={styles.caption}
      onChangeText={(caption) => editor.change({ caption })}
    >
      <View style={styles.edgeToEdge}>
        <SaveFailureNotice form={editor} />
      </View>
    </Field>
  );
}

function TakenDate({ photo: { id, takenDate } }) {
  const { t } = useTranslation();
  const { device, photos, toasts } = useStores();
  const today = useToday();
  const label = t('photo.date');

  async function move(day) {
    if (day === takenDate || !isDay(day)) return;
    if (await photos.change(id, { takenDate: day }))
      toasts.say(t('photo.moved', { day: shortDay(day, today) }));
  }

  return (
    <View style={styles.date}>
      <Words kind="label" color="muted">
        {label}
      </Words>
      <device.DayPicker
        day={takenDate}
        label={label}
        onPick={move}
        renderButton={(open) => <Button icon="calendar-outline" label={fullDay(takenDate)} onPress={open} />}
      />
    </View>
  );
}

/** A photo's tag, date and caption, each saved as it is changed. */
export function PhotoDetails({ photo }) {
  const { t } = useTranslation();
  const { photos } = useStores();
  const tags = PHOTO_TAGS.map((value) => ({ value, label: t(`tag.${value}`), icon: TAG_ICONS[value] }));
  return (
    <ScrollView
      style={styles.panel}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      <Caption key={photo.id} photo={photo} />
      <ChipGroup
        label={t('photo.tag')}
        options={tags}
        value={photo.tag}
        onChange={(tag) => photos.change(photo.id, { tag })}
      />
      <TakenDate photo={photo} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: 320 },
  content: { gap: space.xs, paddingHorizontal: space.gutter, paddingVertical: space.md },
  caption: { maxHeight: 114 },
  edgeToEdge: { marginHorizontal: -space.gutter },
  date: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
