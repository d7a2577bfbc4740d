import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { type ImportPreview, useImportPreview } from '@/hooks/csv/useImportPreview';
import type { PickedCsvFile } from '@/hooks/csv/usePickCsvFile';
import { useSaveImport } from '@/hooks/csv/useSaveImport';
import { getRetryAdvice } from '@/utils/account/storageErrors';
import { type CsvOptions, DEFAULT_CATEGORY } from '@/utils/csv/csvOptions';
import { formatMainCount, type RecordCounts } from '@/utils/csv/importSummary';
import { selectEntries } from '@/utils/csv/matchSessions';

import { ImportPreviewList } from './ImportPreviewList';
import { ImportStart } from './ImportStart';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { QueryView } from '../ui/QueryView';
import { ScreenFooter } from '../ui/ScreenFooter';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

interface ImportReviewProps {
  file: PickedCsvFile;
  isPicking: boolean;
  onChooseFile(): void;
  onImported(addedCounts: RecordCounts): void;
}

// A question whose option is set here never counts toward `hasOpenQuestion`.
const INITIAL_OPTIONS: CsvOptions = { defaultCategory: DEFAULT_CATEGORY, meridiems: {} };

function getButtonProps(
  preview: ImportPreview,
  includedIds: ReadonlySet<string>,
): { label: string; disabled: boolean } {
  if (preview.hasOpenQuestion) return { label: 'Answer to continue', disabled: true };
  const entryCount = selectEntries(preview, includedIds).length;
  const promotionCount = preview.newPromotions.length;
  return entryCount + promotionCount === 0
    ? { label: 'Nothing to import', disabled: true }
    : { label: `Import ${formatMainCount({ entryCount, promotionCount })}`, disabled: false };
}

export function ImportReview({
  file,
  isPicking,
  onChooseFile,
  onImported,
}: ImportReviewProps): ReactElement {
  const [options, setOptions] = useState(INITIAL_OPTIONS);
  const [includedIds, setIncludedIds] = useState<ReadonlySet<string>>(new Set());
  const { query, progress } = useImportPreview(file, options);
  const saveMutation = useSaveImport(file.name, { onImported, onNothingNew: query.refetch });

  if (query.data?.fileError) {
    return (
      <ImportStart
        errorMessage={query.data.fileError}
        isPicking={isPicking}
        onChooseFile={onChooseFile}
      />
    );
  }
  return (
    <>
      <View className="-my-1 min-h-11 flex-row items-center gap-2">
        <Icon name="document-text-outline" size={18} color="secondary" />
        <Text color="secondary" numberOfLines={1} className="flex-1">
          {file.name}
        </Text>
        {!isPicking && !saveMutation.isPending && (
          <TextButton label="Change file" onPress={onChooseFile} />
        )}
        {query.isFetching && (
          <View className="absolute inset-x-0 bottom-0">
            <ProgressBar label="Reading the file" value={progress} max={1} height={4} />
          </View>
        )}
      </View>
      <QueryView query={query} errorTitle="Couldn’t check this file">
        {(preview) => (
          <>
            <ImportPreviewList
              preview={preview}
              options={options}
              includedIds={includedIds}
              onChangeOptions={setOptions}
              onChangeIncludedIds={setIncludedIds}
            />
            <ScreenFooter className="gap-2.5">
              {saveMutation.isError && (
                <FieldError
                  message={`Nothing was imported, and your journal is unchanged. ${getRetryAdvice(saveMutation.error)}`}
                />
              )}
              <Button
                {...getButtonProps(preview, includedIds)}
                isLoading={query.isFetching || saveMutation.isPending}
                onPress={() => saveMutation.mutate({ ...preview, includedIds })}
              />
            </ScreenFooter>
          </>
        )}
      </QueryView>
    </>
  );
}
