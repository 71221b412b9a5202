import { Linking, Platform } from 'react-native';
import type { SystemLinks } from '../SystemLinks';

const MAP_SEARCH_URL = Platform.OS === 'ios' ? 'https://maps.apple.com/?q=' : 'geo:0,0?q=';

/** The trunk prefix in `+49 (0) 30` is not dialled after a country code. */
function toDialString(phoneNumber: string): string {
  return phoneNumber.replace(/(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '');
}

export const systemLinks: SystemLinks = {
  openAppSettings: () => Linking.openSettings(),
  openDialer: phoneNumber => Linking.openURL(`tel:${toDialString(phoneNumber)}`),
  openMap: address => Linking.openURL(MAP_SEARCH_URL + encodeURIComponent(address)),
};
