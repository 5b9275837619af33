import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services/device-services';

/** The library excludes its default instance from iOS backups, which keeps cached rosters on the device. */
export const keyValueStorage: KeyValueStorage = AsyncStorage;
