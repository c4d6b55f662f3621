export { VisitorGate as default } from '@/components/shell/Gates';
