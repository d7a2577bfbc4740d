export { BeltScreen as default } from '@/components/belt/BeltScreen';
