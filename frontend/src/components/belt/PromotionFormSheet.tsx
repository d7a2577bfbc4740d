import { zodResolver } from '@hookform/resolvers/zod';
import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { BELT_LABELS, BELTS } from '@/constants/coach';
import { savePromotion } from '@/db/belt/beltMutations';
import { ENTITIES } from '@/db/entities';
import { useUndoableDelete } from '@/hooks/belt/useUndoableDelete';
import { useToday } from '@/hooks/useToday';
import { promotionFormSchema } from '@/utils/belt/beltForms';
import { formatRank, getMaxStripeCount, type Promotion, type Rank } from '@/utils/belt/ranks';
import { formatCount } from '@/utils/numberFormat';
import { buildOptions, type Option } from '@/utils/options';

import { BeltFormSheet } from './BeltFormSheet';
import { BeltIcon } from './BeltIcon';
import { ChoiceField } from '../ui/ChoiceField';
import { DateTimeField } from '../ui/DateTimeField';
import type { SheetVisibilityProps } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

/** The options include `stripeCount` even if `belt` usually has fewer stripes. */
function buildStripeOptions({ belt, stripeCount }: Rank): Option<number>[] {
  return range(Math.max(getMaxStripeCount(belt), stripeCount) + 1).map((value) => ({
    value,
    label: String(value),
    accessibleLabel: formatCount(value, 'stripe'),
  }));
}

export function PromotionFormSheet({
  promotion,
  isNew,
  ...controls
}: SheetVisibilityProps & { promotion: Promotion; isNew: boolean }): ReactElement {
  const today = useToday();
  const form = useForm({ resolver: zodResolver(promotionFormSchema), defaultValues: promotion });
  const { control } = form;
  const [belt, stripeCount] = useWatch({ control, name: ['belt', 'stripeCount'] });
  const { field: date, fieldState: dateState } = useController({ control, name: 'date' });
  const deletePromotion = useUndoableDelete(ENTITIES.promotion, promotion, {
    recordName: `“${formatRank(promotion)}”`,
    onDeleted: controls.onClose,
  });

  return (
    <BeltFormSheet
      {...controls}
      title={isNew ? 'New promotion' : 'Edit promotion'}
      noun="promotion"
      form={form}
      saveValues={(transaction, after) => savePromotion(transaction, { before: promotion, after })}
      onDelete={isNew ? undefined : deletePromotion}
    >
      <BeltIcon belt={belt} stripeCount={stripeCount} width="100%" />
      <ChoiceField
        control={control}
        name="belt"
        label="Belt"
        options={buildOptions(BELTS, BELT_LABELS)}
      />
      <ChoiceField
        control={control}
        name="stripeCount"
        label="Stripes"
        options={buildStripeOptions({ belt, stripeCount })}
      />
      <DateTimeField
        label="Date"
        day={{ value: date.value, onChange: date.onChange, maximum: today }}
        error={dateState.error?.message}
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Who tied it, and what they said"
        multiline
      />
    </BeltFormSheet>
  );
}
