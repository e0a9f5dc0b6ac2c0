import { useWindowDimensions } from 'react-native';

import { typeScale } from './tokens';

/** The mean advance of an amount or a time in Inter SemiBold with tabular figures, rounded up. */
const CHARACTER_WIDTH_EM = 0.6;

/** Returns an upper estimate of the width of tabular `label` text, for use before layout. */
export function useTextWidth(characterCount: number): number {
  const { fontScale } = useWindowDimensions();
  const { fontSize, maxScale } = typeScale.label;
  return characterCount * CHARACTER_WIDTH_EM * fontSize * Math.min(fontScale, maxScale);
}
