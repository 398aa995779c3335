import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStores } from '../../hooks/useStores';
import { readCharLimit } from '../../services/validation';
import { ProblemText, TextBox } from '../common/Field';
import { IconRow } from './SettingsCard';

export function PostLimitSetting() {
  const { t } = useTranslation();
  const { settings } = useStores();
  const [problem, setProblem] = useState(null);
  const storedLimit = () => settings.getState().defaultPostLimit;
  const limitBeforeTyping = useRef(storedLimit());
  const label = t('settings.postLimit');

  function type(text) {
    const reading = readCharLimit(text);
    setProblem(reading.problem);
    // Typing 20000 passes through 2000, which must not be left as the limit.
    const defaultPostLimit = reading.value ?? limitBeforeTyping.current;
    if (defaultPostLimit !== storedLimit()) settings.change({ defaultPostLimit });
  }

  return (
    <>
      <IconRow icon="text-outline" label={label} detail={t('settings.postLimitDetail')}>
        <TextBox
          label={label}
          initialText={String(storedLimit())}
          problem={problem}
          inputMode="numeric"
          style={styles.box}
          onFocus={() => {
            limitBeforeTyping.current = storedLimit();
          }}
          onChangeText={type}
        />
      </IconRow>
      <ProblemText problem={problem} />
    </>
  );
}

const styles = StyleSheet.create({
  box: { minWidth: 84, maxWidth: '100%', textAlign: 'center', fieldSizing: 'content' },
});
