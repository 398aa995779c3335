import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStores, useToday } from '../../hooks/useStores';
import { monthOf } from '../../services/calendar';
import { space } from '../../utils/theme';
import { ADD_BUTTON_CLEARANCE } from '../common/AddButton';
import { Button } from '../common/Button';
import { DamageNotice } from '../common/DamageNotice';
import { Screen } from '../common/Screen';
import { TopBar } from '../common/TopBar';
import { WhenLoaded } from '../common/WhenLoaded';
import { AddPhotosButton, IntakeProgress } from '../photo/PhotoIntake';
import { MonthCard } from './MonthCard';

export function CalendarScreen() {
  const { t } = useTranslation();
  const { photos } = useStores();
  const today = useToday();
  const [browsedMonth, setBrowsedMonth] = useState(null);

  return (
    <Screen isTab>
      <TopBar isTab title={t('tab.calendar')}>
        <Button
          kind="link"
          icon="today-outline"
          label={t('date.today')}
          onPress={() => setBrowsedMonth(null)}
        />
      </TopBar>
      <WhenLoaded loader={photos.loader}>
        <DamageNotice />
        <IntakeProgress />
        <ScrollView contentContainerStyle={styles.content}>
          <MonthCard month={browsedMonth ?? monthOf(today)} today={today} onMonth={setBrowsedMonth} />
        </ScrollView>
        <AddPhotosButton />
      </WhenLoaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    gap: space.gutter,
    paddingTop: space.xs,
    paddingBottom: ADD_BUTTON_CLEARANCE,
  },
});
