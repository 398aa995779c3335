import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { themedStyles } from '../../hooks/usePalette';
import { corner, space } from '../../utils/theme';
import { Button } from './Button';
import { Words } from './Words';

/** A strip that stays until it is dealt with. Children are its buttons. */
export function Notice({ message, detail, isError, children }) {
  const styles = useStyles();
  return (
    <View
      role={isError ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.strip, isError && styles.error]}
    >
      <View style={styles.text}>
        <Words kind="label" color={isError ? 'danger' : 'ink'}>
          {message}
        </Words>
        {detail && (
          <Words kind="detail" color="muted" numberOfLines={1}>
            {detail}
          </Words>
        )}
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

/** Shown while a self-saving form cannot write. */
export function SaveFailureNotice({ form }) {
  const { t } = useTranslation();
  const failure = useStore(form, (state) => state.failure);
  if (!failure) return null;
  return (
    <Notice isError message={t(`storage.${failure}`)}>
      {failure === 'full' && <Button kind="link" label={t('common.retry')} onPress={form.save} />}
    </Notice>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: space.gutter,
    marginVertical: space.xs,
    paddingLeft: 14,
    paddingRight: space.xs,
    borderRadius: corner.field,
    backgroundColor: palette.accentSoft,
  },
  error: { backgroundColor: palette.dangerSoft },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130, paddingVertical: 10 },
  buttons: { flexDirection: 'row', alignItems: 'center' },
}));
