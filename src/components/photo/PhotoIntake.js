import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { AddButton } from '../common/AddButton';
import { Notice } from '../common/Notice';

/** The "+" that offers the camera or an import. `day` is the day on screen, if there is one. */
export function AddPhotosButton({ day }) {
  const { t } = useTranslation();
  const { device, dialogs, photoIntake } = useStores();

  async function explainCameraDenied() {
    const wantsSettings = await dialogs.ask({
      icon: 'camera-outline',
      title: t('intake.cameraDeniedTitle'),
      message: t('intake.cameraDenied'),
      choices: [{ label: t('common.openSettings'), value: true, kind: 'primary' }],
    });
    if (wantsSettings) await device.openSystemSettings();
  }

  async function add() {
    const source = await dialogs.ask({
      isSheet: true,
      title: t('intake.add'),
      choices: [
        { label: t('intake.camera'), value: 'camera', icon: 'camera-outline' },
        { label: t('intake.import'), value: 'import', icon: 'images-outline' },
      ],
    });
    if (!source) return;
    const { isCameraDenied } = await photoIntake.addFrom(source, day);
    if (isCameraDenied) await explainCameraDenied();
  }

  return <AddButton testID="photo-add" label={t('intake.add')} onPress={add} />;
}

export function IntakeProgress() {
  const { t } = useTranslation();
  const progress = useStore(useStores().photoIntake, (intake) => intake.progress);
  return useIsFocused() && progress && <Notice message={t('intake.progress', progress)} />;
}
