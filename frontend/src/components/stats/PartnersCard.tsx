import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { StatsPeriod } from '@/utils/stats/ranges';
import type { PartnerTotal } from '@/utils/stats/rankings';

import { PartnerRow } from '../partners/PartnerRow';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { TextButton } from '../ui/TextButton';

const MAX_ROW_COUNT = 5;

interface PartnersCardProps {
  period: StatsPeriod;
  totals: PartnerTotal[];
}

export function PartnersCard({ period, totals }: PartnersCardProps): ReactElement | null {
  if (totals.length === 0) return null;
  return (
    <Card className="gap-1 px-4 pb-2 pt-4">
      <SectionHeader title="Training partners" />
      {totals.slice(0, MAX_ROW_COUNT).map((total, rank) => (
        <PartnerRow key={rank} total={total} period={period} />
      ))}
      {totals.length > MAX_ROW_COUNT && (
        <TextButton
          label={`All ${totals.length} partners`}
          onPress={() => router.push({ pathname: '/partners', params: { period } })}
        />
      )}
    </Card>
  );
}
