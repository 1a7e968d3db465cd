import { File, Paths } from 'expo-file-system';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from './viewTypes';

export const viewCapture: ViewCapture = {
  // Capture as base64: the library's own temporary file can lie outside the directories that expo-file-system may move from.
  async capturePng(viewRef) {
    const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
    const file = new File(Paths.cache, 'capture.png');
    file.write(base64, { encoding: 'base64' });
    return file.uri;
  },
};
