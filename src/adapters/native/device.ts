import { Linking, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getLocales } from 'react-native-localize';

import type { Device } from '../types';

function getDeviceName(): string {
  if (Platform.OS === 'android') {
    return `${Platform.constants.Brand} ${Platform.constants.Model}`;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export const device: Device = {
  name: getDeviceName(),
  getNow: () => new Date(),
  getLanguages: () => getLocales().map(locale => locale.languageCode),
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  hideSplash: () => BootSplash.hide({ fade: true }),
};
