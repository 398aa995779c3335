import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { themedStyles } from '../../hooks/usePalette';
import { useStores } from '../../hooks/useStores';
import { corner } from '../../utils/theme';
import { Button } from '../common/Button';
import { Tappable } from '../common/Tappable';
import { IconRow } from './SettingsCard';

/** The stock switch is smaller than a thumb. */
function Toggle({ label, isOn, onChange }) {
  const styles = useStyles();
  return (
    <Tappable role="switch" aria-label={label} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.knob} />
      </View>
    </Tappable>
  );
}

export function BadgeSetting() {
  const { t } = useTranslation();
  const { badge, device, settings } = useStores();
  const isOn = useStore(settings, (values) => values.badgeEnabled);
  const isDenied = useStore(badge, (state) => state.isDenied);
  const label = t('settings.badge');
  return (
    <>
      <IconRow icon="notifications-outline" label={label} detail={t('settings.badgeDetail')}>
        <Toggle label={label} isOn={isOn} onChange={(badgeEnabled) => settings.change({ badgeEnabled })} />
      </IconRow>
      {isDenied && (
        <Button
          role="link"
          kind="soft"
          icon="open-outline"
          label={t('settings.badgeDenied')}
          onPress={() => device.openSystemSettings()}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { width: 52, padding: 3, borderRadius: corner.pill, backgroundColor: palette.hint },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accent },
  knob: { width: 25, height: 25, borderRadius: corner.pill, backgroundColor: palette.card },
}));
