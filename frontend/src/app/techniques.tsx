export { TechniquesScreen as default } from '@/components/techniques/TechniquesScreen';
