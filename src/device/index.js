import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { badge } from './badge';
import { browser } from './browser';
import { clipboard } from './clipboard';
import { DayPicker } from './DayPicker';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { photoFiles } from './photoFiles';
import { picker } from './picker';
import { share } from './share';
import { createStorage } from './storage';

/** Everything that the app asks of a phone. */
export const phone = {
  storage: createStorage(AsyncStorage),
  newId: randomUUID,
  openSystemSettings: openSettings,
  badge,
  browser,
  clipboard,
  haptics,
  lifecycle,
  photoFiles,
  picker,
  share,
  DayPicker,
};
