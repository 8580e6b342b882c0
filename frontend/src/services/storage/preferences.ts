import AsyncStorage from '@react-native-async-storage/async-storage';
import { PREFERENCE_PREFIX } from './storageKeys';

/** Preferences belong to the phone, not to a user, so they also apply to the sign-in screen. */
export function readPreference(name: string): Promise<string | null> {
  return AsyncStorage.getItem(PREFERENCE_PREFIX + name);
}

export function writePreference(name: string, value: string): Promise<void> {
  return AsyncStorage.setItem(PREFERENCE_PREFIX + name, value);
}
