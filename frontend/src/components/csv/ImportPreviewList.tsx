import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ImportPreview } from '@/hooks/csv/useImportPreview';
import type { CsvOptions } from '@/utils/csv/csvOptions';
import type { SkippedRow } from '@/utils/csv/parseJournalCsv';
import { formatCount } from '@/utils/numberFormat';

import { ColumnsCard } from './ColumnsCard';
import { QuestionCard } from './QuestionCard';
import { SummaryCard } from './SummaryCard';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { List } from '../ui/List';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

interface ImportPreviewListProps {
  preview: ImportPreview;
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

function Outcome({ entries, skippedRows, summary, columns }: ImportPreview): ReactElement {
  const duplicateCount = entries.length - summary.sessionCount;
  return (
    <>
      {summary.sessionCount > 0 && <SummaryCard {...summary} />}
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
      <ColumnsCard columns={columns} />
      {skippedRows.length > 0 && <SectionHeader title="Skipped rows" />}
    </>
  );
}

/** Memoised, so that the progress of a parse does not render it again. */
export const ImportPreviewList = memo(function ImportPreviewList({
  preview,
  options,
  onChangeOptions,
}: ImportPreviewListProps): ReactElement {
  return (
    <List
      data={preview.hasOpenQuestion ? [] : preview.skippedRows}
      renderItem={renderSkippedRow}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      ListHeaderComponent={
        <View className="gap-2.5 pb-2.5">
          {preview.questions.map((question) => (
            <QuestionCard
              key={question.option}
              question={question}
              options={options}
              onChangeOptions={onChangeOptions}
            />
          ))}
          {!preview.hasOpenQuestion && <Outcome {...preview} />}
        </View>
      }
    />
  );
});
