import { useIsFocused, useRouter } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { OVERLAY_COLORS } from '@/constants/colors';
import { ANIMATION_MS, RADIUS } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { sitesApi } from '@/store/sitesApi';
import { dismissToast, selectToast, type ToastContent } from '@/store/toastSlice';
import { Notice } from './Notice';

const TOAST_DURATION_MS = 6_000;

/** Shows the store's toast on the focused screen, until it times out, is tapped or the screen is covered. */
export function Toast(): ReactNode {
  const router = useRouter();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const [switchSite] = sitesApi.useSwitchSiteMutation();
  const toast = useAppSelector((state) => (isFocused ? selectToast(state) : null));

  useEffect(() => {
    if (!toast) return undefined;
    const timeout = setTimeout(() => dispatch(dismissToast()), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [dispatch, toast]);

  useEffect(() => {
    if (!isFocused) dispatch(dismissToast());
  }, [dispatch, isFocused]);

  const openLink = useAction(async ({ href, siteId }: NonNullable<ToastContent['link']>) => {
    if (siteId) await switchSite({ siteId }).unwrap();
    dispatch(dismissToast());
    router.navigate(href);
  });

  if (!toast) return null;
  const { id, link, ...content } = toast;
  return (
    <Animated.View key={id} entering={FadeInDown.duration(ANIMATION_MS)} style={styles.toast}>
      <Pressable accessible={false} onPress={() => dispatch(dismissToast())}>
        <Notice {...content} action={link && { label: link.label, onPress: () => openLink.run(link) }} />
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: { borderRadius: RADIUS.card, boxShadow: `0 4px 16px ${OVERLAY_COLORS.dark}` },
});
