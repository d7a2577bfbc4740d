import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ImportPreview } from '@/hooks/csv/useImportPreview';
import { formatRank } from '@/utils/belt/ranks';
import type { SkippedRow } from '@/utils/csv/convertTable';
import type { CsvOptions } from '@/utils/csv/csvOptions';
import { selectEntries } from '@/utils/csv/matchSessions';
import type { CsvPromotion } from '@/utils/csv/promotions';
import { formatDay } from '@/utils/dateFormat';
import { formatCount } from '@/utils/numberFormat';

import { ColumnsCard } from './ColumnsCard';
import { DuplicatesCard } from './DuplicatesCard';
import { FirstSessions } from './FirstSessions';
import { QuestionCard } from './QuestionCard';
import { ReviewCard } from './ReviewCard';
import { SportsCard } from './SportsCard';
import { SummaryCard } from './SummaryCard';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { List } from '../ui/List';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

interface OutcomeProps {
  preview: ImportPreview;
  includedIds: ReadonlySet<string>;
  onChangeIncludedIds(includedIds: ReadonlySet<string>): void;
}

interface ImportPreviewListProps extends OutcomeProps {
  options: CsvOptions;
  onChangeOptions(options: CsvOptions): void;
}

function renderSkippedRow({ item }: { item: SkippedRow }): ReactElement {
  return (
    <Card accessible className="gap-0.5 px-4 py-3">
      <Text variant="number" color="warning">
        Row {item.rowNumber}
      </Text>
      <Text>{item.reason}</Text>
      <Text variant="caption" color="secondary" numberOfLines={1}>
        {item.excerpt}
      </Text>
    </Card>
  );
}

function PromotionsCard({ promotions }: { promotions: CsvPromotion[] }): ReactElement {
  return (
    <ReviewCard
      title={formatCount(promotions.length, 'promotion')}
      description="For your Belt page."
    >
      {promotions.map(({ belt, stripeCount, date }) => (
        <View key={belt + stripeCount} className="flex-row flex-wrap justify-between gap-x-3">
          <Text>{formatRank({ belt, stripeCount })}</Text>
          <Text color="secondary">{formatDay(date, 'dayMonthYear')}</Text>
        </View>
      ))}
    </ReviewCard>
  );
}

function Outcome({ preview, ...selectionProps }: OutcomeProps): ReactElement {
  const { sessions, newEntries, possibleDuplicates, newPromotions, skippedRows } = preview;
  const entries = selectEntries(preview, selectionProps.includedIds);
  const duplicateCount = sessions.length - newEntries.length - possibleDuplicates.length;
  return (
    <>
      {entries.length > 0 && <SummaryCard entries={entries} />}
      {duplicateCount > 0 && (
        <Banner
          icon="checkmark-done"
          color="highlight"
          message={`${formatCount(duplicateCount, 'session is', 'sessions are')} already in your journal`}
        />
      )}
      {skippedRows.length > 0 && (
        <Banner
          icon="alert-circle-outline"
          message={`${formatCount(skippedRows.length, 'row')} will be skipped. See why below.`}
        />
      )}
      {possibleDuplicates.length > 0 && (
        <DuplicatesCard duplicates={possibleDuplicates} {...selectionProps} />
      )}
      {entries.length > 0 && <FirstSessions entries={entries} />}
      {newPromotions.length > 0 && <PromotionsCard promotions={newPromotions} />}
    </>
  );
}

/** Memoised, so that the progress of a parse does not render it again. */
export const ImportPreviewList = memo(function ImportPreviewList({
  preview,
  options,
  onChangeOptions,
  ...selectionProps
}: ImportPreviewListProps): ReactElement {
  const skippedRows = preview.hasOpenQuestion ? [] : preview.skippedRows;
  return (
    <List
      data={skippedRows}
      renderItem={renderSkippedRow}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      ListHeaderComponent={
        <View className="gap-2.5 pb-2.5">
          {preview.sports.length > 0 && (
            <SportsCard
              sports={preview.sports}
              onChangeSport={(name, isIncluded) =>
                onChangeOptions({ ...options, sports: { ...options.sports, [name]: isIncluded } })
              }
            />
          )}
          {[...preview.questions, ...preview.promotionQuestions].map((question) => (
            <QuestionCard
              key={question.option}
              question={question}
              options={options}
              onChangeOptions={onChangeOptions}
            />
          ))}
          {!preview.hasOpenQuestion && <Outcome preview={preview} {...selectionProps} />}
          <ColumnsCard
            columns={preview.columns}
            onChangeRole={(index, role) =>
              onChangeOptions({
                ...options,
                columnRoles: { ...options.columnRoles, [index]: role },
              })
            }
          />
          {skippedRows.length > 0 && <SectionHeader title="Skipped rows" />}
        </View>
      }
    />
  );
});
