export { NewChallengeScreen as default } from '@/components/challenges/NewChallengeScreen';
