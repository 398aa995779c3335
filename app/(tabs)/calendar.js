export { RootCrash as ErrorBoundary } from '../../src/components/common/CrashScreen';
export { CalendarScreen as default } from '../../src/components/calendar/CalendarScreen';
