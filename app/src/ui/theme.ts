import { memoize } from '@pizza/core/memoize';
import type { PlaceType } from '@pizza/core/places/place';
import { createContext, use } from 'react';
import {
  PixelRatio,
  Platform,
  StyleSheet,
  useWindowDimensions,
  type TextStyle,
} from 'react-native';

const light = {
  band: '#BE2F19',
  onBand: '#FFFFFF',
  ground: '#F8F1E7',
  surface: '#FFFDF9',
  sunken: '#EFE5D6',
  line: '#E7DCCC',
  outline: '#8F7F71',
  ink: '#2A1F1A',
  muted: '#6A5B50',
  tomato: '#B92D18',
  basil: '#276A38',
  amber: '#855400',
  gold: '#BD7400',
  onAccent: '#FFFFFF',
  tomatoWash: '#FCE7E0',
  basilWash: '#E2F1E1',
  amberWash: '#FBEDCB',
  scrim: '#1A100BA0',
};

export type Colors = typeof light;
export type Tone = keyof Colors;

const dark: Colors = {
  band: '#4A1810',
  onBand: '#FFF4EC',
  ground: '#17120F',
  surface: '#221B17',
  sunken: '#342A24',
  line: '#392F28',
  outline: '#8A7A6D',
  ink: '#F6EEE4',
  muted: '#B5A698',
  tomato: '#FF8D75',
  basil: '#86CF93',
  amber: '#EDB95E',
  gold: '#F5B942',
  onAccent: '#22100A',
  tomatoWash: '#41201A',
  basilWash: '#1B3120',
  amberWash: '#382A10',
  scrim: '#000000B0',
};

const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

export const PLACE_TONES = { restaurant: 'tomato', grocery: 'basil' } satisfies Record<
  PlaceType,
  Tone
>;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = 10;
export const TOUCH = 44;
export const DISPLAY_FONT = 'BarlowSemiCondensed';

/** Phones scale type by the user's text size. Browsers scale only rem, which the types omit. */
export function scaled(points: number, maxGrowth?: number): number {
  if (Platform.OS !== 'web') return points;
  const rem = `${points / 16}rem`;
  return (maxGrowth ? `min(${rem}, ${points * maxGrowth}px)` : rem) as unknown as number;
}

/** A width that holds text, and so must grow with the user's text size. */
export function textRoom(points: number): number {
  return Platform.OS === 'web' ? scaled(points) : points * PixelRatio.getFontScale();
}

const sized = (size: number, leading: number): TextStyle => ({
  fontSize: scaled(size),
  lineHeight: scaled(leading),
});

const display = Platform.select({ web: `${DISPLAY_FONT}, sans-serif`, default: DISPLAY_FONT });

export const TYPE = {
  hero: { ...sized(44, 48), fontFamily: display, fontVariant: ['tabular-nums'] },
  title: { ...sized(28, 32), fontFamily: display },
  price: { ...sized(24, 26), fontFamily: display, fontVariant: ['tabular-nums'] },
  heading: { ...sized(21, 26), fontFamily: display },
  strong: { ...sized(16, 21), fontWeight: '600' },
  body: sized(16, 23),
  label: { ...sized(14, 19), fontWeight: '600' },
  small: sized(14, 19),
  caption: sized(12, 17),
} satisfies Record<string, TextStyle>;

export const SchemeContext = createContext<Scheme>('light');

export function useColors(): Colors {
  return PALETTES[use(SchemeContext)];
}

/** A hook that gives a component its styles in the current scheme. Each set is made on first use. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (colors: Colors) => Styles,
): () => Styles {
  const stylesIn = memoize((scheme: Scheme) => StyleSheet.create(define(PALETTES[scheme])));
  return function useStyles() {
    return stylesIn(use(SchemeContext));
  };
}

/** Whether there is room for a desk layout. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= 1024;
}
