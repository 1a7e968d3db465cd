import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import { cameraPermission } from '@/device/cameraPermission';
import { createNativeError } from './createNativeError';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

// iOS reports canAskAgain: false after one denial, and Android after a permanent one.
describe.each([
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
])('the %s status', (expectedStatus, response) => {
  it('is returned by getStatus', async () => {
    jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValueOnce(response);

    expect(await cameraPermission.getStatus()).toBe(expectedStatus);
  });

  it('is returned by requestAccess', async () => {
    jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValueOnce(response);

    expect(await cameraPermission.requestAccess()).toBe(expectedStatus);
  });
});

it('rejects when the native request fails', async () => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockRejectedValueOnce(createNativeError('ERR_UNEXPECTED'));

  await expect(cameraPermission.requestAccess()).rejects.toMatchObject({ code: 'ERR_UNEXPECTED' });
});

it('opens the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await cameraPermission.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
