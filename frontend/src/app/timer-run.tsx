export { TimerRunScreen as default } from '@/components/timer/TimerRunScreen';
