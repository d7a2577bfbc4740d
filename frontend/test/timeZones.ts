/** Zones on both sides of UTC. São Paulo's DST changes, until 2019, skipped midnight itself. */
export const TIME_ZONES = [
  'UTC',
  'America/Los_Angeles',
  'America/Sao_Paulo',
  'Europe/Berlin',
  'Asia/Tokyo',
  'Pacific/Auckland',
];
