import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Column, ColumnRole } from '@/utils/csv/columns';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

const ROLE_LABELS: Record<ColumnRole, string> = {
  date: 'Date',
  startTime: 'Start time',
  meridiem: 'AM or PM',
  endTime: 'End time',
  utcOffset: 'Time zone',
  duration: 'Duration',
  category: 'Category',
  sessionType: 'Type',
  title: 'Category and type',
  checkbox: 'Category or type',
  categoryDuration: 'Session and its duration',
  status: 'Attendance',
  partner: 'Partner',
  techniques: 'Techniques',
  landed: 'Landed',
  conceded: 'Caught in',
  notes: 'Notes',
  unknown: 'Added to notes',
};

export function ColumnsCard({ columns }: { columns: Column[] }): ReactElement {
  return (
    <Card className="gap-1.5 p-4">
      <SectionHeader title="How your columns are read" />
      {columns
        .filter(({ header }) => header !== '')
        .map(({ header, role }, index) => (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`Column ${header}: ${ROLE_LABELS[role]}`}
            className="flex-row items-center gap-2"
          >
            <Text variant="caption" color="secondary" numberOfLines={2} className="flex-1">
              {header}
            </Text>
            <Icon name="arrow-forward" size={14} color="placeholder" />
            <Text variant="captionBold" className="flex-1">
              {ROLE_LABELS[role]}
            </Text>
          </View>
        ))}
    </Card>
  );
}
