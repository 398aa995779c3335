import { useLocalSearchParams } from 'expo-router';
import { DeadEnd } from '../../src/components/common/DeadEnd';
import { DayScreen } from '../../src/components/photo/DayScreen';
import { isDay } from '../../src/utils/days';

export { ScreenCrash as ErrorBoundary } from '../../src/components/common/CrashScreen';

export default function DayRoute() {
  const { date } = useLocalSearchParams();
  return isDay(date) ? <DayScreen key={date} day={date} /> : <DeadEnd />;
}
