export { ScreenCrash as ErrorBoundary } from '../src/components/common/CrashScreen';
export { SettingsScreen as default } from '../src/components/settings/SettingsScreen';
