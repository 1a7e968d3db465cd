import { shareAsync } from 'expo-sharing';
import type { FileType, Sharing } from './types';

// Only Android reads mimeType. iOS takes the type from the file extension.
const MIME_TYPES: Record<FileType, string> = {
  png: 'image/png',
  pdf: 'application/pdf',
  csv: 'text/csv',
  json: 'application/json',
};

export const sharing: Sharing = {
  shareFile: (uri, fileType) => shareAsync(uri, { mimeType: MIME_TYPES[fileType] }),
};
