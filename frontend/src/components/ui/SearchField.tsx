import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText(text: string): void;
}

/** `label` is also the placeholder. */
export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <Input
      role="searchbox"
      placeholder={props.label}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View className="-mr-1 pl-3.5">
          <Icon name="search" size={18} color="placeholder" />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            variant="flat"
            icon="close-circle"
            label="Clear search"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
