import { router } from 'expo-router';

import type { StatsPeriod } from '@/utils/stats/ranges';

/** Pushes the page of the training partner `name`. */
export function openPartner(name: string, period: StatsPeriod = 'all_time'): void {
  router.push({ pathname: '/partner', params: { name, period } });
}
