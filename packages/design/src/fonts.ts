import { Platform } from 'react-native';

import type { FontWeight } from './tokens';

/** iOS resolves a bundled font by its PostScript name, and Android by its file name. */
export const fontFamilies = Platform.select<Record<FontWeight, string>>({
  ios: { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' },
  default: { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' },
});
