import { useEffect, useState } from 'react';

import { useServices } from '@/services/servicesContext';

export function useIsMuted(): boolean {
  const { timerAudio } = useServices();
  const [isMuted, setIsMuted] = useState(false);
  useEffect(() => timerAudio.subscribeToMuteState(setIsMuted), [timerAudio]);
  return isMuted;
}
