import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScannerProps } from './viewTypes';

export function CameraScanner({ isTorchOn, onReady, onDetect, onError }: ScannerProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onCameraReady={onReady}
      // On Android `data` is a display value, and `raw` is the encoded text.
      onBarcodeScanned={({ raw, data }) => onDetect(raw ?? data)}
      onMountError={({ message }) => onError(message)}
    />
  );
}
