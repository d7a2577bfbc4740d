import { memo, type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { FEED_VIEW_LABELS, FEED_VIEWS, INVALID_LINK_MESSAGE } from '@/constants/feed';
import type { FeedSelection } from '@/hooks/feed/useFeedSelection';
import type { Section } from '@/types/api';
import { containsLink, parseYouTubeUrl } from '@/utils/feed/videoUrl';
import { buildOptions, prependAllOption } from '@/utils/options';

import { PastedLinkCard } from './PastedLinkCard';
import { SearchSuggestions } from './SearchSuggestions';
import { Banner } from '../ui/Banner';
import { ChoiceChips } from '../ui/ChoiceChips';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';

const VIEW_OPTIONS = buildOptions(FEED_VIEWS, FEED_VIEW_LABELS);
// A pasted message can have its link at the end.
const MAX_SEARCH_TEXT_LENGTH = 5000;

interface FeedControlsProps {
  section: Section;
  selection: FeedSelection;
}

// Memoised, so that a keystroke in the search field does not render every chip.
const ChannelChips = memo(function ChannelChips({
  channels,
  channelId,
  updateSelection,
}: Pick<FeedSelection, 'channels' | 'channelId' | 'updateSelection'>): ReactElement {
  return (
    <ChoiceChips
      label="Filter by channel"
      layout="scroll"
      options={prependAllOption(channels.map(({ id, name }) => ({ value: id, label: name })))}
      value={channelId}
      onChange={(value) => updateSelection({ channelId: value })}
    />
  );
});

export function FeedControls({ section, selection }: FeedControlsProps): ReactElement {
  const { view, searchText, channels, channelId, updateSelection } = selection;
  const [isEditingSearch, setIsEditingSearch] = useState(false);
  const videoLink = parseYouTubeUrl(searchText);

  function selectSuggestion(text: string): void {
    Keyboard.dismiss();
    setIsEditingSearch(false);
    updateSelection({ searchText: text });
  }

  return (
    <View className="gap-2.5">
      <SegmentedControl
        label="Feed"
        options={VIEW_OPTIONS}
        value={view}
        onChange={(value) => updateSelection({ view: value, channelId: null })}
      />
      <SearchField
        label="Search videos or channels"
        value={searchText}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        onChangeText={(text) => updateSelection({ searchText: text })}
        onFocus={() => setIsEditingSearch(true)}
        onEndEditing={() => setIsEditingSearch(false)}
      />
      {videoLink && <PastedLinkCard {...videoLink} />}
      {!videoLink && containsLink(searchText) && (
        <Banner icon="link" message={INVALID_LINK_MESSAGE} />
      )}
      {isEditingSearch && searchText === '' && (
        <SearchSuggestions section={section} onSelect={selectSuggestion} />
      )}
      {channels.length > 0 && (
        <ChannelChips
          key={view}
          channels={channels}
          channelId={channelId}
          updateSelection={updateSelection}
        />
      )}
    </View>
  );
}
