import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Settings, cached lists and drafts. Secrets go in the keychain instead. */
export const storage = createAsyncStorage('smart-community');
