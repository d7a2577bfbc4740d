import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useExportJournal } from '@/hooks/csv/useExportJournal';

import { UndoImportRow } from './UndoImportRow';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

export function CsvSettings(): ReactElement {
  const exportMutation = useExportJournal();
  return (
    <>
      <SectionHeader title="Your history" />
      <Card>
        <ListRow
          title="Import from CSV"
          subtitle="A spreadsheet or gym attendance"
          leading={<IconTile icon="download-outline" color="brand" />}
          trailing={<Icon name="chevron-forward" size={18} color="secondary" />}
          onPress={() => router.navigate('/import')}
        />
        <ListRow
          title="Export as CSV"
          subtitle="Every session, without photos"
          leading={<IconTile icon="share-outline" color="highlight" />}
          trailing={
            exportMutation.isPending && <ActivityIndicator aria-hidden color={COLORS.secondary} />
          }
          disabled={exportMutation.isPending}
          onPress={exportMutation.mutate}
        />
        <UndoImportRow />
      </Card>
    </>
  );
}
