import { describe, expect, it } from 'vitest';

import { darkTheme, lightTheme } from './tokens';

function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, channelIndex) => {
    const offset = 1 + 2 * channelIndex;
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function expectContrast(foreground: string, background: string) {
  const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
  expect(Math.max(ratio, 1 / ratio), `${foreground} on ${background}`).toBeGreaterThanOrEqual(4.5);
}

describe.each([
  ['dark', darkTheme],
  ['light', lightTheme],
])('%s theme', (_name, { colors, tints }) => {
  it.each(['muted', 'accent', 'success', 'warning', 'danger'] as const)(
    'gives %s a contrast of 4.5:1 on each surface and on its tint',
    tone => {
      for (const background of [colors.background, colors.surface, colors.raised, tints[tone]]) {
        expectContrast(colors[tone], background);
      }
    }
  );

  it('gives the text and action of a banner or toast a contrast of 4.5:1', () => {
    for (const background of [colors.elevated, ...Object.values(tints)]) {
      expectContrast(colors.text, background);
      expectContrast(colors.accent, background);
    }
  });

  it('gives onAccent a contrast of 4.5:1 on accent', () => {
    expectContrast(colors.onAccent, colors.accent);
  });
});
