import { router, useNavigation } from 'expo-router';

/** Returns a function that closes the current screen. A second call, as in a double tap, is ignored. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace('/');
  };
}
