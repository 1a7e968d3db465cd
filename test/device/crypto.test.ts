import { createHash } from 'node:crypto';
import { digest } from 'expo-crypto';
import { crypto } from '@/device/crypto';
import { createNativeError } from './createNativeError';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: jest.fn(),
  getRandomValues: (bytes: Uint8Array) => bytes.fill(7),
  randomUUID: () => '3f0c8a52-6b1d-4c7e-9a40-5d2e8f1b7c63',
}));

it('returns the SHA-256 digest as a Uint8Array', async () => {
  jest
    .mocked(digest)
    .mockImplementation(
      async (algorithm, bytes: Uint8Array) => Uint8Array.from(createHash(algorithm).update(bytes).digest()).buffer,
    );

  const bytes = await crypto.digestSha256(new TextEncoder().encode('abc'));

  expect(bytes).toEqual(
    Uint8Array.from(Buffer.from('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad', 'hex')),
  );
});

it('rejects when the native digest fails', async () => {
  jest.mocked(digest).mockRejectedValue(createNativeError('ERR_UNEXPECTED'));

  await expect(crypto.digestSha256(Uint8Array.of(1))).rejects.toMatchObject({ code: 'ERR_UNEXPECTED' });
});

it('returns byteCount bytes from the native generator', () => {
  expect(crypto.getRandomBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
});

it('uses a native UUID as an id', () => {
  expect(crypto.createId()).toBe('3f0c8a52-6b1d-4c7e-9a40-5d2e8f1b7c63');
});
