import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { type ImportPreview, useImportPreview } from '@/hooks/csv/useImportPreview';
import type { PickedCsvFile } from '@/hooks/csv/usePickCsvFile';
import { useSaveImport } from '@/hooks/csv/useSaveImport';
import { useBottomInset } from '@/hooks/useBottomInset';
import { type CsvOptions, DEFAULT_CATEGORY } from '@/utils/csv/csvOptions';
import { formatCount } from '@/utils/numberFormat';

import { ImportPreviewList } from './ImportPreviewList';
import { ImportStart } from './ImportStart';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { QueryView } from '../ui/QueryView';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

interface ImportReviewProps {
  file: PickedCsvFile;
  isPicking: boolean;
  onChooseFile(): void;
  onImported(addedCount: number): void;
}

function getButtonLabel({ hasOpenQuestion, summary: { sessionCount } }: ImportPreview): string {
  if (hasOpenQuestion) return 'Answer to continue';
  return sessionCount === 0
    ? 'Nothing to import'
    : `Import ${formatCount(sessionCount, 'session')}`;
}

export function ImportReview({
  file,
  isPicking,
  onChooseFile,
  onImported,
}: ImportReviewProps): ReactElement {
  const bottomInset = useBottomInset();
  const [options, setOptions] = useState<CsvOptions>({ defaultCategory: DEFAULT_CATEGORY });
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
            <ImportPreviewList preview={preview} options={options} onChangeOptions={setOptions} />
            <View className="gap-2.5" style={{ paddingBottom: bottomInset }}>
              {saveMutation.isError && (
                <FieldError message="Nothing was imported, and your journal is unchanged. Check your phone’s free space and try again." />
              )}
              <Button
                label={getButtonLabel(preview)}
                disabled={preview.hasOpenQuestion || preview.summary.sessionCount === 0}
                isLoading={query.isFetching || saveMutation.isPending}
                onPress={() => saveMutation.mutate(preview.entries)}
              />
            </View>
          </>
        )}
      </QueryView>
    </>
  );
}
