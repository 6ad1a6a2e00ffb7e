import { Image } from 'expo-image';

import { formatDegrees } from '../domain/location';
import type { MapImages } from '../interfaces/ScreenServices';

const STYLES_URL = 'https://api.mapbox.com/styles/v1/mapbox';
const ZOOM_LEVEL = 15;
// Limits of the Static Images API.
const MAX_LATITUDE = 85.0511;
const MAX_SIDE_PX = 1280;

function clampSide(length: number): number {
  return Math.min(MAX_SIDE_PX, Math.max(1, Math.round(length)));
}

export function createMapImages(accessToken: string | null): MapImages {
  return {
    getImageUrl({ lat, lon, width, height, isDark }) {
      if (accessToken === null || Math.abs(lat) > MAX_LATITUDE) return null;
      const style = isDark ? 'dark-v11' : 'streets-v12';
      const camera = `${formatDegrees(lon)},${formatDegrees(lat)},${ZOOM_LEVEL}`;
      const size = `${clampSide(width)}x${clampSide(height)}@2x`;
      const query = `access_token=${encodeURIComponent(accessToken)}`;
      return `${STYLES_URL}/${style}/static/${camera}/${size}?${query}`;
    },
    async clearCache() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
