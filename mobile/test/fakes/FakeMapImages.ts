import type { MapImageRequest, MapImages } from '../../src/interfaces/ScreenServices';
import mapImageUrls from './mapImageUrls.json';

export type MapImageMode = 'ok' | 'slow' | 'refused' | 'no_token';

const UNDECODABLE_IMAGE_URL = 'data:image/png;base64,AAAA';
/** Under Jest it never loads; in a browser, its server must stall. */
const SLOW_IMAGE_URL = '/slow-map.png';

/** Returns a drawing of an invented town as a PNG data URL, which needs no bundler or network. */
export class FakeMapImages implements MapImages {
  mode: MapImageMode = 'ok';
  lastRequest: MapImageRequest | null = null;
  cacheClearCount = 0;

  getImageUrl(request: MapImageRequest): string | null {
    this.lastRequest = request;
    if (this.mode === 'no_token') return null;
    if (this.mode === 'refused') return UNDECODABLE_IMAGE_URL;
    if (this.mode === 'slow') return SLOW_IMAGE_URL;
    return request.isDark ? mapImageUrls.dark : mapImageUrls.light;
  }

  async clearCache(): Promise<void> {
    this.cacheClearCount += 1;
  }
}
