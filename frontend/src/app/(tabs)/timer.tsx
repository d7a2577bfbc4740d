export { TimerSetupScreen as default } from '@/components/timer/TimerSetupScreen';
