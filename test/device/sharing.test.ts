import { shareAsync } from 'expo-sharing';
import { sharing } from '@/device/sharing';
import { createNativeError } from './createNativeError';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => null) }));

it.each([
  ['png', { mimeType: 'image/png' }],
  ['pdf', { mimeType: 'application/pdf' }],
  ['csv', { mimeType: 'text/csv' }],
  ['json', { mimeType: 'application/json' }],
] as const)('shares a %s file with its type', async (fileType, expectedOptions) => {
  await sharing.shareFile('file:///cache/exports/file', fileType);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/exports/file', expectedOptions);
});

it('rejects while another share sheet is open', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(createNativeError('ERR_SHARING_IN_PROGRESS'));

  await expect(sharing.shareFile('file:///cache/exports/file', 'pdf')).rejects.toMatchObject({
    code: 'ERR_SHARING_IN_PROGRESS',
  });
});
