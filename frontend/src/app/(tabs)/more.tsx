import type { ReactElement } from 'react';

import { SettingsMenuCard } from '@/components/settings/SettingsMenuCard';
import { StatsMenuCard } from '@/components/stats/StatsMenuCard';
import { TabScreen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';

export default function MoreRoute(): ReactElement {
  return (
    <TabScreen overline="Underhook" title="More">
      <ScrollBody>
        <StatsMenuCard />
        <SettingsMenuCard />
      </ScrollBody>
    </TabScreen>
  );
}
