export { CurriculumFormScreen as default } from '@/components/coach/curricula/CurriculumFormScreen';
