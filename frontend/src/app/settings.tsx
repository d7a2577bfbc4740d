import type { ReactElement } from 'react';

import { AccountSettings } from '@/components/account/AccountSettings';
import { CsvSettings } from '@/components/csv/CsvSettings';
import { AboutSettings } from '@/components/settings/AboutSettings';
import { TrainingSettings } from '@/components/settings/TrainingSettings';
import { StackScreen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';

export default function SettingsRoute(): ReactElement {
  return (
    <StackScreen title="Settings">
      <ScrollBody>
        <AccountSettings />
        <TrainingSettings />
        <CsvSettings />
        <AboutSettings />
      </ScrollBody>
    </StackScreen>
  );
}
