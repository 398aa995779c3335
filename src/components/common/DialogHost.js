import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { themedStyles } from '../../hooks/usePalette';
import { useStores } from '../../hooks/useStores';
import { corner, space } from '../../utils/theme';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { Tappable } from './Tappable';
import { Words } from './Words';

function Question({ question: { icon, title, message, choices }, cancel, onChoose }) {
  const styles = useStyles();
  const tint = choices[0].kind === 'danger' ? 'danger' : 'accent';
  return (
    <>
      <IconDisc name={icon} diameter={56} color={tint} fill={`${tint}Soft`} style={styles.icon} />
      <Words role="heading" kind="heading" style={styles.centred}>
        {title}
      </Words>
      <Words kind="detail" color="muted" style={styles.centred}>
        {message}
      </Words>
      <View style={styles.choices}>
        {cancel}
        {choices.map(({ label, value, kind }) => (
          <Button
            key={label}
            label={label}
            kind={kind}
            style={styles.choice}
            onPress={() => onChoose(value)}
          />
        ))}
      </View>
    </>
  );
}

function Sheet({ question: { title, choices }, cancel, onChoose }) {
  const styles = useStyles();
  return (
    <>
      <Words role="heading" kind="heading" style={styles.centred}>
        {title}
      </Words>
      <View style={styles.choices}>
        {choices.map(({ label, value, icon }) => (
          <Tappable key={label} style={[styles.choice, styles.tile]} onPress={() => onChoose(value)}>
            <IconDisc name={icon} diameter={52} />
            <Words kind="strong">{label}</Words>
          </Tappable>
        ))}
      </View>
      {cancel}
    </>
  );
}

/** Shows whatever the dialogs store is asking. Mounted once, at the root. */
export function DialogHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dialogs } = useStores();
  const { question, isOpen } = useStore(dialogs);
  if (!question) return null;

  function choose(value) {
    dialogs.choose(value);
    // iOS answers from onDismiss instead, when the modal has really gone.
    if (Platform.OS !== 'ios') dialogs.deliver();
  }
  const cancel = () => choose(null);
  const Body = question.isSheet ? Sheet : Question;
  const clearance = { paddingTop: insets.top + space.gutter, paddingBottom: insets.bottom + space.gutter };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isOpen}
      aria-label={question.title}
      onShow={() => Keyboard.dismiss()}
      onRequestClose={cancel}
      onDismiss={dialogs.deliver}
    >
      <View style={[styles.overlay, clearance, question.isSheet && styles.atFoot]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={cancel}
        />
        <ScrollView style={styles.card} contentContainerStyle={styles.content} alwaysBounceVertical={false}>
          <Body
            question={question}
            onChoose={choose}
            cancel={
              <Button
                label={question.cancelLabel ?? t('common.cancel')}
                style={styles.choice}
                onPress={cancel}
              />
            }
          />
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    backgroundColor: palette.scrim,
  },
  atFoot: { justifyContent: 'flex-end' },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: corner.card,
    backgroundColor: palette.card,
  },
  content: { gap: space.md, padding: 20 },
  icon: { alignSelf: 'center' },
  centred: { textAlign: 'center' },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
  choice: { flexGrow: 1, minWidth: '46%' },
  tile: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.gutter,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: corner.field,
  },
}));
