import { printAsync, printToFileAsync } from 'expo-print';
import { hasNativeErrorCode } from './nativeError';
import type { Printer } from './types';

export const printer: Printer = {
  async renderPdf({ html, widthPoints, heightPoints, marginPoints }) {
    const { uri } = await printToFileAsync({
      html,
      width: widthPoints,
      height: heightPoints,
      margins: { top: marginPoints, right: marginPoints, bottom: marginPoints, left: marginPoints },
      // Without textZoom, Android's WebView applies the system font scale and the content overflows the page.
      textZoom: 100,
    });
    return uri;
  },

  // Print a rendered file: Android's printAsync ignores the page width of HTML.
  async printPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      // iOS rejects with ERR_PRINT_INCOMPLETE when the dialog is cancelled.
      if (!hasNativeErrorCode(error, ['ERR_PRINT_INCOMPLETE'])) throw error;
    }
  },
};
