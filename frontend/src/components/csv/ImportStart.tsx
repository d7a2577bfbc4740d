import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ScrollBody } from '../ui/ScrollBody';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

const EXAMPLE_ROWS = [
  ['Date', 'Class', 'Duration'],
  ['2 Mar 2026', 'No-Gi', '1h 30m'],
  ['4 Mar 2026', 'Gi open mat', '60'],
];

interface ImportStartProps {
  /** The error message for the last picked file. */
  errorMessage: string | null;
  isPicking: boolean;
  onChooseFile(): void;
}

export function ImportStart({
  errorMessage,
  isPicking,
  onChooseFile,
}: ImportStartProps): ReactElement {
  return (
    <ScrollBody>
      <View aria-live="polite">
        <EmptyState
          icon={errorMessage ? 'alert-circle' : 'document-text'}
          color={errorMessage ? 'destructive' : 'brand'}
          title={errorMessage ? 'Couldn’t import this file' : 'Bring your mat time with you'}
          description={
            errorMessage ??
            'Choose a CSV file from your spreadsheet, your gym or Underhook. You check it before anything is added.'
          }
        >
          <Button isCompact label="Choose a file" isLoading={isPicking} onPress={onChooseFile} />
        </EmptyState>
      </View>
      <Card>
        <SectionHeader title="A file can look like this" />
        <View className="gap-1.5 rounded-control bg-control p-3">
          {EXAMPLE_ROWS.map((cells, rowIndex) => (
            <View key={rowIndex} className="flex-row gap-1">
              {cells.map((cell) => (
                <Text
                  key={cell}
                  variant={rowIndex === 0 ? 'captionBold' : 'caption'}
                  color={rowIndex === 0 ? 'brand' : 'foreground'}
                  className="flex-1"
                >
                  {cell}
                </Text>
              ))}
            </View>
          ))}
        </View>
        <Text variant="caption" color="secondary">
          Only the date is required. Times, partners, techniques, rounds, notes and promotions are
          read too, and you can change how any column is read. Sessions that you already have aren’t
          added twice.
        </Text>
      </Card>
    </ScrollBody>
  );
}
