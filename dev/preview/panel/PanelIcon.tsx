import glyphMap from '@react-native-vector-icons/feather/glyphmaps/Feather.json';
import type { ReactElement } from 'react';

export type PanelIconName = keyof typeof glyphMap;

export function PanelIcon({ name }: { name: PanelIconName }): ReactElement {
  return <span className="icon" aria-hidden data-glyph={String.fromCodePoint(glyphMap[name])} />;
}
