import type { Coordinates } from '../domain/location';

export interface Haptics {
  playFeedback(kind: 'selection' | 'impact' | 'success' | 'warning'): void;
}

export interface PickedContact {
  name: string;
  /** As spelled in the address book, mobile numbers first. */
  phoneNumbers: string[];
}

export interface ContactPicker {
  /** Resolves null when the driver closes the picker, and rejects when access is denied. */
  pickContact(): Promise<PickedContact | null>;
}

export interface ShareSheet {
  shareText(title: string, text: string): Promise<void>;
}

export interface MapImageRequest extends Coordinates {
  width: number;
  height: number;
  isDark: boolean;
}

export interface MapImages {
  /** The URL of a map centered on the position, with no marker. Null without an access token. */
  getImageUrl(request: MapImageRequest): string | null;
  clearCache(): Promise<void>;
}

/** Phone features that screens call directly. */
export interface ScreenServices {
  haptics: Haptics;
  contactPicker: ContactPicker;
  shareSheet: ShareSheet;
  mapImages: MapImages;
}
