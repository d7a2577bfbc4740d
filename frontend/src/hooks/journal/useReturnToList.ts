import { router, useNavigation } from 'expo-router';

import { useCloseScreen } from '../useCloseScreen';

/** Returns a function that closes the entry form, and the reading page if that opened it. */
export function useReturnToList(): () => void {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  return () => {
    const previousRoute = navigation.getState()?.routes.at(-2);
    if (navigation.isFocused() && previousRoute?.name === 'session/[id]') router.dismiss(2);
    else closeScreen();
  };
}
