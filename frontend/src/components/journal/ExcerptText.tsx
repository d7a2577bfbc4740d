import { Fragment, type ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import type { Excerpt } from '@/utils/journal/excerpt';

import { Text } from '../ui/Text';

interface ExcerptTextProps {
  excerpt: Excerpt;
  numberOfLines?: number;
}

export function ExcerptText({ excerpt, numberOfLines }: ExcerptTextProps): ReactElement {
  const { text, highlights } = excerpt;
  return (
    <Text numberOfLines={numberOfLines}>
      {text.slice(0, highlights[0]?.startIndex)}
      {highlights.map(({ startIndex, endIndex }, index) => (
        <Fragment key={index}>
          <NativeText className="font-bold text-brand">
            {text.slice(startIndex, endIndex)}
          </NativeText>
          {text.slice(endIndex, highlights[index + 1]?.startIndex)}
        </Fragment>
      ))}
    </Text>
  );
}
