import { useNavigation, useRouter } from 'expo-router';

/** Returns a function that leaves the screen once, also when a deep link opened it with no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace('/');
  };
}
