import * as SecureStore from 'expo-secure-store';

const KEY = 'token';
// Background fetches run while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, options),
  write: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token, options),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY, options),
};
