import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../../src/components/common/TabBar';

export default function TabsRoute() {
  const { t } = useTranslation();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={{ title: t('tab.memos'), icon: 'flag' }} />
      <Tabs.Screen name="calendar" options={{ title: t('tab.calendar'), icon: 'calendar' }} />
    </Tabs>
  );
}
