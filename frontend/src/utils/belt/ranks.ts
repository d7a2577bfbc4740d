import { sortBy } from 'es-toolkit/array/sortBy';

import { type Belt, BELT_LABELS, BELTS } from '@/constants/coach';
import type { EntityRecord } from '@/types/api';

import { formatCount } from '../numberFormat';

export type Promotion = EntityRecord<'promotion'>;
export type Rank = Pick<Promotion, 'belt' | 'stripeCount'>;

export const FIRST_RANK: Rank = { belt: 'white', stripeCount: 0 };

export function getMaxStripeCount(belt: Belt): number {
  return belt === 'black' ? 6 : 4;
}

/** Returns the rank after `rank`, or `rank` itself if it is the highest. */
export function getNextRank({ belt, stripeCount }: Rank): Rank {
  if (stripeCount < getMaxStripeCount(belt)) return { belt, stripeCount: stripeCount + 1 };
  const nextBelt = BELTS[BELTS.indexOf(belt) + 1];
  return nextBelt ? { belt: nextBelt, stripeCount: 0 } : { belt, stripeCount };
}

/** Returns `promotions` oldest first, and the lower rank first within a day. */
export function sortPromotions(promotions: Promotion[]): Promotion[] {
  return sortBy(promotions, ['date', ({ belt }) => BELTS.indexOf(belt), 'stripeCount', 'id']);
}

/** "Blue belt", "Blue, 2 stripes". */
export function formatRank({ belt, stripeCount }: Rank): string {
  const label = BELT_LABELS[belt];
  return stripeCount === 0 ? `${label} belt` : `${label}, ${formatCount(stripeCount, 'stripe')}`;
}
