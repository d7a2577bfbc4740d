import type { ReactElement } from 'react';

import { TrainingSettings } from '@/components/settings/TrainingSettings';
import { StackScreen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';

export default function SettingsRoute(): ReactElement {
  return (
    <StackScreen title="Settings">
      <ScrollBody>
        <TrainingSettings />
      </ScrollBody>
    </StackScreen>
  );
}
