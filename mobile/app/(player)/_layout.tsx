export { PlayerGate as default } from '@/components/shell/Gates';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';
