import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { secureStore } from '@/device/secureStore';
import { createNativeError } from './createNativeError';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

beforeEach(() => {
  const valuesByKey = new Map<string, string>();
  jest.mocked(getItemAsync).mockImplementation(async (key) => valuesByKey.get(key) ?? null);
  jest.mocked(setItemAsync).mockImplementation(async (key, value) => void valuesByKey.set(key, value));
  jest.mocked(deleteItemAsync).mockImplementation(async (key) => void valuesByKey.delete(key));
});

it('returns the stored user id', async () => {
  await secureStore.setUserId('user-1');

  expect(await secureStore.getUserId()).toBe('user-1');
});

it('returns null after deleteUserId', async () => {
  await secureStore.setUserId('user-1');

  await secureStore.deleteUserId();

  expect(await secureStore.getUserId()).toBeNull();
});

it('stores the id in a keychain item that does not migrate to another device', async () => {
  await secureStore.setUserId('user-2');

  expect(setItemAsync).toHaveBeenLastCalledWith('currentUserId', 'user-2', { keychainAccessible: 6 });
});

it('rejects when the stored value cannot be decrypted', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(createNativeError('ERR_DECRYPT'));

  await expect(secureStore.getUserId()).rejects.toMatchObject({ code: 'ERR_DECRYPT' });
});

it('rejects when the keychain refuses a write', async () => {
  jest.mocked(setItemAsync).mockRejectedValue(createNativeError('ERR_KEY_CHAIN'));

  await expect(secureStore.setUserId('user-1')).rejects.toMatchObject({ code: 'ERR_KEY_CHAIN' });
});
