import type { ReactElement } from 'react';

import { useIsMuted } from '@/hooks/timer/useIsMuted';

import { Banner } from '../ui/Banner';

export function MuteWarning(): ReactElement | null {
  const isMuted = useIsMuted();
  if (!isMuted) return null;
  return (
    <Banner
      icon="volume-mute"
      message="Your phone is muted. Turn the volume up to hear the bells."
    />
  );
}
