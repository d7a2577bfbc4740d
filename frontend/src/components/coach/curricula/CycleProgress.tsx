import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COLORS } from '@/constants/theme';
import type { CycleWeek } from '@/utils/coach/curriculumCycle';

const SEGMENT_COLORS = { past: COLORS.brandBorder, current: COLORS.brand, upcoming: COLORS.border };
const MAX_GAP = 4;
/** The width in px that all gaps together may take. */
const MAX_TOTAL_GAP = 72;

/** One segment for each week. Decorative: the text beside it gives the same progress. */
export function CycleProgress({ weeks }: { weeks: CycleWeek[] }): ReactElement {
  return (
    <View
      aria-hidden
      className="flex-row"
      style={{ gap: Math.min(MAX_GAP, MAX_TOTAL_GAP / weeks.length) }}
    >
      {weeks.map(({ status }, index) => (
        <View
          key={index}
          className="h-2 flex-1 rounded-full"
          style={{ backgroundColor: SEGMENT_COLORS[status] }}
        />
      ))}
    </View>
  );
}
