import { File } from 'expo-file-system';
import { createRef } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { viewCapture } from '@/device/viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const viewRef = createRef<View>();

beforeEach(() => jest.mocked(captureRef).mockReset().mockResolvedValue('iVBORw0KGgo='));

it('captures the view as a base64 PNG', async () => {
  await viewCapture.capturePng(viewRef);

  expect(captureRef).toHaveBeenCalledWith(viewRef, { format: 'png', result: 'base64' });
});

it('writes the decoded bytes to a file', async () => {
  const uri = await viewCapture.capturePng(viewRef);

  expect([...new File(uri).bytesSync()]).toEqual([137, 80, 78, 71, 13, 10, 26, 10]);
});

it('rejects when the view is not in the native tree', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('No view found with reactTag: 42'));

  await expect(viewCapture.capturePng(viewRef)).rejects.toThrow('No view found with reactTag: 42');
});
