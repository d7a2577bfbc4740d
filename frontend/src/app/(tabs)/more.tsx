import type { ReactElement } from 'react';

import { BeltMenuCard } from '@/components/belt/BeltMenuCard';
import { ChallengesMenuCard } from '@/components/challenges/ChallengesMenuCard';
import { CoachMenuCard } from '@/components/coach/CoachMenuCard';
import { PlaylistsMenuCard } from '@/components/playlists/PlaylistsMenuCard';
import { SettingsMenuCard } from '@/components/settings/SettingsMenuCard';
import { StatsMenuCard } from '@/components/stats/StatsMenuCard';
import { TechniquesMenuCard } from '@/components/techniques/TechniquesMenuCard';
import { TabScreen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';

export default function MoreRoute(): ReactElement {
  return (
    <TabScreen overline="Underhook" title="More">
      <ScrollBody>
        <PlaylistsMenuCard />
        <TechniquesMenuCard />
        <ChallengesMenuCard />
        <StatsMenuCard />
        <BeltMenuCard />
        <CoachMenuCard />
        <SettingsMenuCard />
      </ScrollBody>
    </TabScreen>
  );
}
