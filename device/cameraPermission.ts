import { Camera, type PermissionResponse } from 'expo-camera';
import { Linking } from 'react-native';
import type { CameraPermission, CameraPermissionStatus } from './viewTypes';

function toPermissionStatus({ granted, status, canAskAgain }: PermissionResponse): CameraPermissionStatus {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

export const cameraPermission: CameraPermission = {
  getStatus: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestAccess: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
};
