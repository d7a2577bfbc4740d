export { TrainerScreen as default } from '@/components/coach/trainers/TrainerScreen';
