import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage } from 'zustand/middleware';

/** The `storage` option of zustand's `persist` middleware. */
export const deviceStorage = createJSONStorage(() => AsyncStorage);
