import { useNavigation, useRouter } from 'expo-router';
import { useAppDispatch } from '@/store/hooks';
import { dismissToast } from '@/store/toastSlice';

/** Returns a function that dismisses the toast and leaves the screen once, also when there is no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return () => {
    if (!navigation.isFocused()) return;
    dispatch(dismissToast());
    if (router.canGoBack()) router.back();
    else router.replace('/');
  };
}
