import { type ReactElement, useState } from 'react';

import type { HistoryFilter } from '@/db/coach/historyQueries';
import { useCoverage } from '@/hooks/coach/useHistory';
import { useToday } from '@/hooks/useToday';
import { listPositionGaps, type TechniqueCoverage } from '@/utils/coach/coverage';
import { formatShortDay } from '@/utils/dateFormat';
import type { Day } from '@/utils/dates';
import { formatCount, formatNumber } from '@/utils/numberFormat';

import { openTechnique } from '../../techniques/openTechnique';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';

const PREVIEW_ROW_COUNT = 3;

interface CoverageRowProps {
  coverage: TechniqueCoverage;
  today: Day;
  onSelect(coverage: TechniqueCoverage): void;
}

function CoverageRow({ coverage, today, onSelect }: CoverageRowProps): ReactElement {
  const { name, taughtCount, lastTaughtDate, lastTrainerName } = coverage;
  const dateText = `Last taught ${formatShortDay(lastTaughtDate, today)}`;
  const subtitle = lastTrainerName ? `${dateText} by ${lastTrainerName}` : dateText;
  return (
    <ListRow
      aria-label={`${name}, taught ${formatCount(taughtCount, 'time')}. ${subtitle}`}
      title={name}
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
  onSelect(coverage: TechniqueCoverage): void;
}

/** How often and how recently each technique was taught, among the classes that match `filter`. */
export function CoverageCard({ filter, onSelect }: CoverageCardProps): ReactElement | null {
  const today = useToday();
  const { data: rows = [], isError, refetch } = useCoverage(filter);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasMoreRows = rows.length > PREVIEW_ROW_COUNT;

  function selectCoverage(coverage: TechniqueCoverage): void {
    setIsSheetVisible(false);
    onSelect(coverage);
  }

  function renderRow(coverage: TechniqueCoverage): ReactElement {
    return (
      <CoverageRow
        key={coverage.name}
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
        title="Coverage by technique"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        {rows.map(renderRow)}
      </Sheet>
    </Card>
  );
}

/** The main positions that have gone longest without a class. */
export function UntaughtPositionsCard({ filter }: { filter: HistoryFilter }): ReactElement | null {
  const today = useToday();
  const { data: rows = [], isPlaceholderData } = useCoverage(filter);
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0 || isPlaceholderData) return null;

  return (
    <Card className="px-4 pb-1">
      <SectionHeader title="Longest untaught">
        <TextButton
          label={isExpanded ? 'Fewer' : 'All positions'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </SectionHeader>
      {listPositionGaps(rows)
        .slice(0, isExpanded ? undefined : PREVIEW_ROW_COUNT)
        .map(({ name, lastTaughtDate }) => (
          <ListRow
            key={name}
            role="link"
            title={name}
            trailing={
              <Text variant="caption" color="secondary">
                {lastTaughtDate
                  ? `Not since ${formatShortDay(lastTaughtDate, today)}`
                  : 'Never taught'}
              </Text>
            }
            onPress={() => openTechnique(name)}
          />
        ))}
    </Card>
  );
}
