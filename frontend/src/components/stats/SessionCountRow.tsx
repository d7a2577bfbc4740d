import type { ReactElement, ReactNode } from 'react';

import { formatCount, formatNumber, pluralizeNoun } from '@/utils/numberFormat';

import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface SessionCountRowProps {
  title: string;
  subtitle?: string;
  sessionCount: number;
  leading?: ReactNode;
  onPress(): void;
}

export function SessionCountRow({ sessionCount, ...props }: SessionCountRowProps): ReactElement {
  const details = [formatCount(sessionCount, 'session'), props.subtitle].filter(Boolean);
  return (
    <ListRow
      {...props}
      aria-label={`${props.title}: ${details.join(', ')}`}
      trailing={
        <Text variant="caption" color="secondary">
          <Text variant="number">{formatNumber(sessionCount)}</Text>
          {` ${pluralizeNoun(sessionCount, 'session')}`}
        </Text>
      }
    />
  );
}
