import { type ReactElement, useState } from 'react';

import type { HistoryFilter } from '@/db/coach/historyQueries';
import { useFocusCoverage } from '@/hooks/coach/useHistory';
import { useToday } from '@/hooks/useToday';
import type { FocusCoverage } from '@/utils/coach/coverage';
import { formatShortDay } from '@/utils/dateFormat';
import type { Day } from '@/utils/dates';
import { formatCount, formatNumber } from '@/utils/numberFormat';

import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';

const PREVIEW_ROW_COUNT = 3;

interface CoverageRowProps {
  coverage: FocusCoverage;
  today: Day;
  onSelect(coverage: FocusCoverage): void;
}

function CoverageRow({ coverage, today, onSelect }: CoverageRowProps): ReactElement {
  const { focus, taughtCount, lastTaughtDate, lastTrainerName } = coverage;
  const dateText = `Last taught ${formatShortDay(lastTaughtDate, today)}`;
  const subtitle = lastTrainerName ? `${dateText} by ${lastTrainerName}` : dateText;
  return (
    <ListRow
      aria-label={`${focus}, taught ${formatCount(taughtCount, 'time')}. ${subtitle}`}
      title={focus}
      subtitle={subtitle}
      trailing={
        <Text variant="number" color="brand">
          {formatNumber(taughtCount)}×
        </Text>
      }
      onPress={() => onSelect(coverage)}
    />
  );
}

interface CoverageCardProps {
  filter: HistoryFilter;
  onSelect(coverage: FocusCoverage): void;
}

/** How often and how recently each focus was taught, among the classes that match `filter`. */
export function CoverageCard({ filter, onSelect }: CoverageCardProps): ReactElement | null {
  const today = useToday();
  const { data: rows = [], isError, refetch } = useFocusCoverage(filter);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasMoreRows = rows.length > PREVIEW_ROW_COUNT;

  function selectCoverage(coverage: FocusCoverage): void {
    setIsSheetVisible(false);
    onSelect(coverage);
  }

  function renderRow(coverage: FocusCoverage): ReactElement {
    return (
      <CoverageRow
        key={coverage.focus}
        coverage={coverage}
        today={today}
        onSelect={selectCoverage}
      />
    );
  }

  if (isError) {
    return (
      <Banner
        icon="alert-circle"
        color="destructive"
        message="Couldn’t load the coverage"
        action={{ label: 'Retry', onPress: refetch }}
      />
    );
  }
  if (rows.length === 0) return null;

  return (
    <Card className={`gap-1 px-4 pb-3 ${hasMoreRows ? 'pt-0' : 'pt-3.5'}`}>
      <SectionHeader title="Coverage">
        {hasMoreRows && (
          <TextButton label={`Show all ${rows.length}`} onPress={() => setIsSheetVisible(true)} />
        )}
      </SectionHeader>
      {rows.slice(0, PREVIEW_ROW_COUNT).map(renderRow)}
      <Sheet
        title="Coverage by focus"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        {rows.map(renderRow)}
      </Sheet>
    </Card>
  );
}
