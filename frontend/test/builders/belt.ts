import { randomUUID } from 'node:crypto';

export function buildPromotion(date, belt = 'blue', stripeCount = 0) {
  return { id: randomUUID(), date, belt, stripeCount, notes: '' };
}

export function buildBreak(startDate, endDate = null, reason = '') {
  return { id: randomUUID(), startDate, endDate, reason };
}
