import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { TECHNIQUE_KIND_LABELS, TECHNIQUE_KINDS, type TechniqueKind } from '@/constants/techniques';
import { useTechniqueLibrary } from '@/hooks/techniques/useTechniques';
import { useToday } from '@/hooks/useToday';
import { buildOptions, type Option, prependAllOption } from '@/utils/options';
import { KIND_PLURAL_LABELS } from '@/utils/stats/sessionParams';
import {
  formatLastTrained,
  type LibraryItem,
  type LibraryScope,
  listLibraryItems,
  STALE_WEEK_COUNT,
} from '@/utils/techniques/library';

import { openTechnique } from './openTechnique';
import { PressableCard } from '../ui/Card';
import { ChoiceChips } from '../ui/ChoiceChips';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { List } from '../ui/List';
import { QueryView } from '../ui/QueryView';
import { StackScreen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { SectionHeader } from '../ui/SectionHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';

const KIND_OPTIONS = prependAllOption(buildOptions(TECHNIQUE_KINDS, KIND_PLURAL_LABELS));

const SCOPE_OPTIONS: Option<LibraryScope>[] = [
  { value: 'own', label: 'Mine' },
  { value: 'stale', label: 'Not lately' },
  { value: 'all', label: 'Catalogue' },
];

const EMPTY_STATES = {
  search: { icon: 'search', title: 'No techniques match' },
  own: {
    icon: 'library',
    title: 'None in your journal yet',
    description: 'Techniques that you name in a session’s notes gather here by themselves.',
  },
  stale: {
    icon: 'checkmark-circle',
    title: 'Nothing is getting rusty',
    description: `A technique shows here once you haven’t trained it for ${STALE_WEEK_COUNT} weeks.`,
  },
} as const;

interface TechniqueRowProps {
  name: string;
  subtitle: string;
  isFocus: boolean;
}

const TechniqueRow = memo(function TechniqueRow(props: TechniqueRowProps): ReactElement {
  const { name, subtitle, isFocus } = props;
  return (
    <PressableCard
      aria-label={`${name}, ${subtitle}`}
      contentClassName="flex-row items-center gap-2 px-4 py-2.5"
      onPress={() => openTechnique(name)}
    >
      <View className="flex-1">
        <Text variant="bodyBold" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="secondary">
          {subtitle}
        </Text>
      </View>
      {isFocus && <Icon name="flag" size={18} color="brand" />}
      <Icon name="chevron-forward" size={18} color="secondary" />
    </PressableCard>
  );
});

export function TechniquesScreen(): ReactElement {
  const today = useToday();
  const libraryQuery = useTechniqueLibrary();
  const [searchText, setSearchText] = useState('');
  const [scope, setScope] = useState<LibraryScope>('own');
  const [kind, setKind] = useState<TechniqueKind | null>(null);
  const query = searchText.trim();
  const filter = { query, scope, kind };
  const items = listLibraryItems(libraryQuery.data ?? [], filter, today);

  function showCatalogue(): void {
    setSearchText('');
    setScope('all');
  }

  function renderItem({ item }: { item: LibraryItem }): ReactElement {
    if (typeof item === 'string') return <SectionHeader title={item} />;
    const prefix = query ? `${TECHNIQUE_KIND_LABELS[item.kind]} · ` : '';
    const subtitle = prefix + formatLastTrained(item.lastDay, today);
    return <TechniqueRow name={item.name} subtitle={subtitle} isFocus={item.isFocus} />;
  }

  const filterControls = (
    <View className="gap-2.5 pb-2.5">
      <SegmentedControl label="Show" options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
      <ChoiceChips
        label="Kind of technique"
        layout="scroll"
        options={KIND_OPTIONS}
        value={kind}
        onChange={setKind}
      />
    </View>
  );

  return (
    <StackScreen title="Techniques">
      <SearchField label="Search all techniques" value={searchText} onChangeText={setSearchText} />
      <QueryView query={libraryQuery} errorTitle="Couldn’t load your techniques">
        {() => (
          <List
            data={items}
            renderItem={renderItem}
            keyExtractor={(item) => (typeof item === 'string' ? `title:${item}` : item.name)}
            getItemType={(item) => typeof item}
            scrollResetKey={JSON.stringify(filter)}
            ListHeaderComponent={query ? null : filterControls}
            ListEmptyComponent={
              <EmptyState
                {...EMPTY_STATES[query || scope === 'all' ? 'search' : scope]}
                action={{ label: 'Browse catalogue', onPress: showCatalogue }}
              />
            }
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
