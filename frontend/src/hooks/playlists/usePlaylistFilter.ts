import { useMemo, useState } from 'react';

import type { GameplanCategory } from '@/constants/playlists';
import type { PlaylistSummary } from '@/utils/playlists/playlist';

interface PlaylistFilter {
  category: GameplanCategory | null;
  playlists: PlaylistSummary[];
  selectCategory(category: GameplanCategory | null): void;
}

/** Filters `allPlaylists` by category. A playlist that is created outside it clears the filter. */
export function usePlaylistFilter(allPlaylists: PlaylistSummary[] | undefined): PlaylistFilter {
  const [category, setCategory] = useState<GameplanCategory | null>(null);
  const [idsAtSelection, setIdsAtSelection] = useState(new Set<string>());

  const isNewAndHidden = ({ id, gameplanCategory }: PlaylistSummary): boolean =>
    !idsAtSelection.has(id) && gameplanCategory !== category;
  if (category && allPlaylists?.some(isNewAndHidden)) setCategory(null);

  const playlists = useMemo(
    () =>
      allPlaylists?.filter(({ gameplanCategory }) => !category || gameplanCategory === category) ??
      [],
    [allPlaylists, category],
  );

  function selectCategory(nextCategory: GameplanCategory | null): void {
    setCategory(nextCategory);
    setIdsAtSelection(new Set(allPlaylists?.map(({ id }) => id)));
  }

  return { category, playlists, selectCategory };
}
