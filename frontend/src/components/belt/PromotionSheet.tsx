import type { ReactElement } from 'react';

import { useDeferredSheetAction } from '@/hooks/useDeferredSheetAction';
import type { Period } from '@/utils/belt/periods';
import { formatRank } from '@/utils/belt/ranks';
import type { PromotionDetails } from '@/utils/belt/timeline';
import { formatDay } from '@/utils/dateFormat';
import { formatCount } from '@/utils/numberFormat';

import { BeltIcon } from './BeltIcon';
import { PeriodRow } from './PeriodRow';
import { openSessions } from '../stats/openSessions';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Sheet, type SheetVisibilityProps } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface PromotionSheetProps extends SheetVisibilityProps {
  details: PromotionDetails;
  /** Runs once the sheet is hidden. */
  onEdit(): void;
}

export function PromotionSheet({ details, onEdit, ...props }: PromotionSheetProps): ReactElement {
  const { promotion, period, previousPeriod } = details;
  const { closeAndRun, runPendingAction } = useDeferredSheetAction(props.onClose);
  const { stripeCount } = promotion;
  const stripesText = stripeCount === 0 ? 'no stripes' : formatCount(stripeCount, 'stripe');
  const openPeriod = ({ range }: Period): void => closeAndRun(() => openSessions({ range }));

  return (
    <Sheet
      {...props}
      title={formatRank(promotion)}
      onHidden={runPendingAction}
      footer={
        <Button
          label="Edit promotion"
          icon="create-outline"
          variant="secondary"
          onPress={() => closeAndRun(onEdit)}
        />
      }
    >
      <BeltIcon belt={promotion.belt} stripeCount={stripeCount} width="100%" />
      <Text variant="label" color="secondary">
        {formatDay(promotion.date, 'dayMonthYear')}
      </Text>
      {promotion.notes ? <Text selectable>{promotion.notes}</Text> : null}
      <Card className="gap-2 px-4 py-3">
        <PeriodRow
          label={`With ${stripesText}`}
          period={period}
          onPress={() => openPeriod(period)}
        />
        {previousPeriod && (
          <PeriodRow
            label="Leading up to it"
            period={previousPeriod}
            onPress={() => openPeriod(previousPeriod)}
          />
        )}
      </Card>
    </Sheet>
  );
}
