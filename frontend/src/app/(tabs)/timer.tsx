import type { ReactElement } from 'react';

import { TabScreen } from '@/components/ui/Screen';

export default function TimerRoute(): ReactElement {
  return <TabScreen overline="Rounds" title="Timer" />;
}
