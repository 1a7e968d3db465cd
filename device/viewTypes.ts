import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';

export interface ScannerProps {
  isTorchOn: boolean;
  onReady(): void;
  /** Fires repeatedly while a QR code is in view. */
  onDetect(text: string): void;
  onError(message: string): void;
}

export type Scanner = ComponentType<ScannerProps>;

/** After 'denied' the system can ask again; after 'blocked' only its settings can grant access. */
export type CameraPermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface CameraPermission {
  getStatus(): Promise<CameraPermissionStatus>;
  requestAccess(): Promise<CameraPermissionStatus>;
  openSettings(): Promise<void>;
}

export interface ViewCapture {
  /** Resolves to the URI of a temporary PNG file. */
  capturePng(viewRef: RefObject<View | null>): Promise<string>;
}
