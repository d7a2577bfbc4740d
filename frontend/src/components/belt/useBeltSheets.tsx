import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import { useSheetTarget } from '@/hooks/useSheetTarget';
import { useToday } from '@/hooks/useToday';
import type { TrainingBreak } from '@/utils/belt/breaks';
import { FIRST_RANK, getNextRank, type Promotion, type Rank } from '@/utils/belt/ranks';
import type { PromotionDetails } from '@/utils/belt/timeline';

import { BreakFormSheet } from './BreakFormSheet';
import { EarlierMatTimeSheet } from './EarlierMatTimeSheet';
import { PromotionFormSheet } from './PromotionFormSheet';
import { PromotionSheet } from './PromotionSheet';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';

type SheetContent =
  | { type: 'menu' }
  | { type: 'promotion'; details: PromotionDetails }
  | { type: 'promotionForm'; promotion: Promotion; isNew: boolean }
  | { type: 'breakForm'; trainingBreak: TrainingBreak; isNew: boolean }
  | { type: 'earlierMatTime' };

interface BeltSheets {
  sheet: ReactElement | null;
  showSheet(content: SheetContent): void;
  addPromotion(): void;
  addBreak(): void;
}

/** The sheets of the Belt screen, of which one is mounted at a time. */
export function useBeltSheets(currentRank: Rank | undefined): BeltSheets {
  const today = useToday();
  const { target, isVisible, openSheet, closeSheet } = useSheetTarget<
    SheetContent & { key: string }
  >();

  function showSheet(content: SheetContent): void {
    // A new `key` resets the form.
    openSheet({ ...content, key: randomUUID() });
  }

  function addPromotion(): void {
    const rank = currentRank ? getNextRank(currentRank) : FIRST_RANK;
    const promotion = { ...rank, id: randomUUID(), date: today, notes: '' };
    showSheet({ type: 'promotionForm', promotion, isNew: true });
  }

  function addBreak(): void {
    const trainingBreak = { id: randomUUID(), startDate: today, endDate: null, reason: '' };
    showSheet({ type: 'breakForm', trainingBreak, isNew: true });
  }

  const menuActions: SheetAction[] = [
    { label: 'Promotion', icon: 'ribbon', onPress: addPromotion },
    { label: 'Break', icon: 'bandage', onPress: addBreak },
    {
      label: 'Earlier mat time',
      icon: 'hourglass',
      onPress: () => showSheet({ type: 'earlierMatTime' }),
    },
  ];

  function renderSheet(): ReactElement | null {
    if (!target) return null;
    const { key, ...content } = target;
    const controls = { isVisible, onClose: closeSheet };
    switch (content.type) {
      case 'menu':
        return <ActionSheet {...controls} title="Add to your story" actions={menuActions} />;
      case 'promotion': {
        const { promotion } = content.details;
        const editPromotion = (): void =>
          showSheet({ type: 'promotionForm', promotion, isNew: false });
        return <PromotionSheet {...controls} {...content} onEdit={editPromotion} />;
      }
      case 'promotionForm':
        return <PromotionFormSheet key={key} {...controls} {...content} />;
      case 'breakForm':
        return <BreakFormSheet key={key} {...controls} {...content} />;
      case 'earlierMatTime':
        return <EarlierMatTimeSheet key={key} {...controls} />;
    }
  }

  return { sheet: renderSheet(), showSheet, addPromotion, addBreak };
}
