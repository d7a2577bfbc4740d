import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSearchSuggestions } from '@/hooks/feed/useSearchSuggestions';
import type { Section } from '@/types/api';

import { Chip } from '../ui/Chip';
import { HorizontalScroll } from '../ui/HorizontalScroll';
import { SectionHeader } from '../ui/SectionHeader';

interface SearchSuggestionsProps {
  section: Section;
  onSelect(text: string): void;
}

export function SearchSuggestions({ section, onSelect }: SearchSuggestionsProps): ReactElement {
  const suggestions = useSearchSuggestions(section);
  return (
    <View className="gap-2 border-b-2 border-border pb-2.5">
      <SectionHeader
        title={suggestions[0]?.isConceded ? 'Start with what caught you' : 'Try a search'}
      />
      <HorizontalScroll>
        {suggestions.map(({ text, isConceded }) => (
          <Chip
            key={text}
            label={text}
            accessibleLabel={`Search for ${text}`}
            icon={isConceded ? 'shield-half' : 'search'}
            onPress={() => onSelect(text)}
          />
        ))}
      </HorizontalScroll>
    </View>
  );
}
