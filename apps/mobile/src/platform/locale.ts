import { getLocales } from 'expo-localization';

const [device] = getLocales();

export const locale: string = device.languageTag;
export const decimalSeparator: '.' | ',' = device.decimalSeparator === ',' ? ',' : '.';
