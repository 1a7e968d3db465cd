import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import type { SecureStore } from './types';

const USER_ID_KEY = 'currentUserId';
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureStore: SecureStore = {
  getUserId: () => getItemAsync(USER_ID_KEY, OPTIONS),
  setUserId: (userId) => setItemAsync(USER_ID_KEY, userId, OPTIONS),
  deleteUserId: () => deleteItemAsync(USER_ID_KEY, OPTIONS),
};
