import type { CameraPermission, CameraPermissionStatus, Scanner, ScannerProps } from '@/device/viewTypes';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

interface FakeCamera {
  Scanner: Scanner;
  permission: CameraPermission;
  /** Fires one detection. Like the real camera, it does nothing while no scanner is mounted. */
  presentCode(text: string): void;
  failMount(): void;
  setStatus(status: CameraPermissionStatus): void;
}

export function createFakeCamera(): FakeCamera {
  let mountedProps: ScannerProps | null = null;
  let currentStatus: CameraPermissionStatus = 'granted';

  function FakeScanner(props: ScannerProps): ReactElement {
    const reportReady = useEffectEvent(props.onReady);
    useEffect(() => reportReady(), []);
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    }, [props]);
    return (
      <View
        testID="fake-scanner"
        style={[StyleSheet.absoluteFill, { backgroundColor: props.isTorchOn ? '#6B5D53' : '#302926' }]}
      />
    );
  }

  function setStatus(status: CameraPermissionStatus): void {
    currentStatus = status;
  }

  return {
    Scanner: FakeScanner,
    permission: {
      getStatus: async () => currentStatus,
      async requestAccess() {
        if (currentStatus !== 'blocked') setStatus('granted');
        return currentStatus;
      },
      openSettings: async () => setStatus('granted'),
    },
    presentCode: (text) => mountedProps?.onDetect(text),
    failMount: () => mountedProps?.onError('Camera is in use by another app'),
    setStatus,
  };
}
