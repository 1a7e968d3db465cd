import { useFocusEffect, useNavigation, useRouter } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { buildScanToast } from '@/components/scanner/buildScanToast';
import { useDependencies } from '@/context/DependenciesContext';
import type { ScannerProps } from '@/device/viewTypes';
import { ScanDebouncer } from '@/domain/scanDebouncer';
import { selectCurrency, selectCurrentSite } from '@/store/accountSlice';
import { gateApi } from '@/store/gateApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { dismissToast, showToast } from '@/store/toastSlice';
import { useAction } from './useAction';
import { useActiveEffect } from './useActiveEffect';

/** Turns detections into one result per presentation: Checkout for an active ticket, and a toast otherwise. */
export function useScanHandler(): Pick<ScannerProps, 'onDetect' | 'onReady'> {
  const { clock } = useDependencies();
  const router = useRouter();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const site = useAppSelector(selectCurrentSite);
  const currency = useAppSelector(selectCurrency);
  const [resolveScan] = gateApi.useResolveScanMutation();
  const [debouncer] = useState(() => new ScanDebouncer());
  const isResolvingRef = useRef(false);

  const restartDebouncer = useCallback(() => debouncer.restartTimers(clock.getTime().getTime()), [clock, debouncer]);
  useActiveEffect(restartDebouncer);
  // The cleanup runs when the screen loses focus, which stops the camera.
  useFocusEffect(useCallback(() => () => debouncer.removeExpiredCodes(clock.getTime().getTime()), [clock, debouncer]));

  const scan = useAction(async (text: string) => {
    const result = await resolveScan({ siteId: site.id, text }).unwrap();
    if (result.kind === 'active') {
      dispatch(dismissToast());
      router.navigate(`/checkout/${result.session.id}`);
    } else {
      dispatch(showToast(buildScanToast(result, clock.getTime(), currency)));
    }
  });

  async function handleDetection(text: string): Promise<void> {
    // Return before the debouncer records `text`, so that its next detection is accepted.
    if (isResolvingRef.current || !navigation.isFocused()) return;
    if (!debouncer.acceptDetection(text, clock.getTime().getTime())) return;
    isResolvingRef.current = true;
    await scan.run(text);
    isResolvingRef.current = false;
  }

  return { onDetect: handleDetection, onReady: restartDebouncer };
}
