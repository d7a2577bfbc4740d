import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface ReviewCardProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function ReviewCard({ title, description, children }: ReviewCardProps): ReactElement {
  return (
    <Card>
      <View className="gap-0.5">
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {description}
        </Text>
      </View>
      <View className="gap-2">{children}</View>
    </Card>
  );
}
