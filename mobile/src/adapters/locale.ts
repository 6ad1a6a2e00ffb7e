import { getLocales } from 'expo-localization';

import { getLanguage } from '../domain/language';
import type { RegionInfo } from '../domain/phoneStatus';
import { TRANSLATIONS } from '../i18n/createI18n';

type ChannelId = keyof typeof TRANSLATIONS.en.system.channels;

export function getLocaleInfo(): Omit<RegionInfo, 'networkCountry'> {
  const [{ languageTag, regionCode }] = getLocales();
  // A region such as `419` (Latin America) is not a country.
  const isCountry = regionCode !== null && /^[A-Z]{2}$/.test(regionCode);
  return { locale: languageTag, phoneRegion: isCountry ? regionCode : null };
}

/** Channel names appear in Android's settings, so they follow the phone's language. */
export function getChannelName(channelId: ChannelId): string {
  return TRANSLATIONS[getLanguage(getLocaleInfo().locale)].system.channels[channelId];
}
