import { shareAsync, type SharingOptions } from 'expo-sharing';
import type { FileType, Sharing } from './types';

// Android reads mimeType and iOS reads UTI.
const SHARING_OPTIONS: Record<FileType, SharingOptions> = {
  png: { mimeType: 'image/png', UTI: 'public.png' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export const sharing: Sharing = {
  shareFile: (uri, fileType) => shareAsync(uri, SHARING_OPTIONS[fileType]),
};
