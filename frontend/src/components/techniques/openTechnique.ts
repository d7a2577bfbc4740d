import { router } from 'expo-router';

import { getCanonicalTechniqueName } from '@/utils/techniques/names';

/** Pushes the page of the technique that `name` spells. */
export function openTechnique(name: string): void {
  router.push({ pathname: '/technique', params: { name: getCanonicalTechniqueName(name) } });
}
