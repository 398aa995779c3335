import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRecords, useStores } from '../../hooks/useStores';
import { bytesUsedBy } from '../../services/photo';
import { SEARCH_ENGINES } from '../../services/webSearch';
import { formatBytes } from '../../utils/bytes';
import { ChipGroup } from '../common/ChipGroup';
import { FormScroller } from '../common/FormScroller';
import { Screen } from '../common/Screen';
import { TopBar } from '../common/TopBar';
import { WhenLoaded } from '../common/WhenLoaded';
import { Words } from '../common/Words';
import { BadgeSetting } from './BadgeSetting';
import { PostLimitSetting } from './PostLimitSetting';
import { IconRow, SettingsCard } from './SettingsCard';

const ENGINE_OPTIONS = Object.entries(SEARCH_ENGINES).map(([value, { name }]) => ({ value, label: name }));

function EngineSetting() {
  const { t } = useTranslation();
  const { settings } = useStores();
  const engine = useStore(settings, (values) => values.searchEngine);
  const label = t('settings.engine');
  return (
    <>
      <IconRow icon="globe-outline" label={label} detail={t('settings.engineDetail')} />
      <ChipGroup
        label={label}
        options={ENGINE_OPTIONS}
        value={engine}
        onChange={(searchEngine) => settings.change({ searchEngine })}
      />
    </>
  );
}

function StorageUsed() {
  const { t } = useTranslation();
  const photos = useRecords(useStores().photos);
  return (
    <IconRow
      icon="server-outline"
      label={t('settings.storageUsed')}
      detail={t('photo.count', { count: photos.length })}
    >
      <Words testID="storage-used" kind="strong">
        {formatBytes(bytesUsedBy(photos))}
      </Words>
    </IconRow>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const { photos } = useStores();
  return (
    <Screen>
      <TopBar title={t('settings.title')} />
      <FormScroller>
        <SettingsCard title={t('settings.memos')}>
          <BadgeSetting />
          <PostLimitSetting />
        </SettingsCard>
        <SettingsCard title={t('settings.webSearch')}>
          <EngineSetting />
        </SettingsCard>
        <SettingsCard title={t('settings.data')}>
          <WhenLoaded loader={photos.loader}>
            <StorageUsed />
          </WhenLoaded>
          <IconRow
            icon="lock-closed-outline"
            label={t('settings.privacy')}
            detail={t('settings.privacyDetail')}
          />
        </SettingsCard>
      </FormScroller>
    </Screen>
  );
}
