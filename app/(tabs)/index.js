export { RootCrash as ErrorBoundary } from '../../src/components/common/CrashScreen';
export { MemoListScreen as default } from '../../src/components/memo/MemoListScreen';
