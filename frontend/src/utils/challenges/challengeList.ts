import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Challenge } from './challenge';
import { type ChallengeProgress, getChallengeStatus } from './progress';
import type { Day } from '../dates';

export interface ChallengeOverview {
  /** The challenges that `isChallengeOpen` accepts, the nearest last day first. */
  openChallenges: ChallengeProgress[];
  /** Open and closed challenges together. */
  totalCount: number;
}

export type ChallengeListItem =
  | { type: 'header'; key: string; title: string; challengeCount: number }
  | { type: 'active' | 'finished'; key: string; progress: ChallengeProgress };

const SECTION_TITLES = { active: 'In progress', finished: 'Finished' };

function buildSection(
  type: keyof typeof SECTION_TITLES,
  loadedChallenges: ChallengeProgress[],
  challengeCount: number,
): ChallengeListItem[] {
  if (loadedChallenges.length === 0) return [];
  return [
    { type: 'header', key: type, title: SECTION_TITLES[type], challengeCount },
    ...loadedChallenges.map((progress) => ({ type, key: progress.challenge.id, progress })),
  ];
}

function filterActiveChallenges(challenges: ChallengeProgress[], today: Day): ChallengeProgress[] {
  return challenges.filter((progress) => getChallengeStatus(progress, today) === 'active');
}

export function buildChallengeListItems(
  { openChallenges, totalCount }: ChallengeOverview,
  closedChallenges: ChallengeProgress[],
  today: Day,
): ChallengeListItem[] {
  // A challenge that has just closed is in both arguments until both queries have refetched.
  const challenges = uniqBy(
    [...openChallenges, ...closedChallenges],
    ({ challenge }) => challenge.id,
  );
  const activeChallenges = filterActiveChallenges(challenges, today);
  const finishedChallenges = challenges.filter((progress) => !activeChallenges.includes(progress));
  return [
    ...buildSection('active', activeChallenges, activeChallenges.length),
    ...buildSection('finished', finishedChallenges, totalCount - activeChallenges.length),
  ];
}

/** Returns a completed challenge not in `celebratedIds`, else the active one that ends first. */
export function findFeaturedChallenge(
  openChallenges: ChallengeProgress[],
  celebratedIds: string[],
  today: Day,
): ChallengeProgress | undefined {
  const unseenCompletion = openChallenges.find(
    (progress) =>
      getChallengeStatus(progress, today) === 'completed' &&
      !celebratedIds.includes(progress.challenge.id),
  );
  return unseenCompletion ?? filterActiveChallenges(openChallenges, today)[0];
}

/** Returns the challenges that are incomplete in `previousList` and completed in `currentList`. */
export function listNewCompletions(
  previousList: ChallengeProgress[],
  currentList: ChallengeProgress[],
  today: Day,
): Challenge[] {
  const incompleteIds = previousList
    .filter((progress) => getChallengeStatus(progress, today) !== 'completed')
    .map(({ challenge }) => challenge.id);
  return currentList
    .filter((progress) => getChallengeStatus(progress, today) === 'completed')
    .map(({ challenge }) => challenge)
    .filter(({ id }) => incompleteIds.includes(id));
}
