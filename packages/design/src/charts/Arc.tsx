import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import type { ArcSpan } from './chartGeometry';

/** A shorter dash is invisible, and can be rasterized as a wide wedge. */
const MIN_LENGTH = 0.0005;

interface ArcProps extends ArcSpan {
  diameter: number;
  thickness: number;
  color: string;
}

/** A dashed circle, because an SVG arc command cannot draw a full turn. */
export function Arc({ start, length, diameter, thickness, color }: ArcProps): ReactElement | null {
  if (length < MIN_LENGTH) return null;
  const center = diameter / 2;
  const radius = center - thickness / 2;
  const circumference = 2 * Math.PI * radius;
  return (
    <Circle
      cx={center}
      cy={center}
      r={radius}
      fill="none"
      stroke={color}
      strokeWidth={thickness}
      strokeDasharray={length < 1 ? [length * circumference, circumference] : undefined}
      transform={`rotate(${start * 360 - 90} ${center} ${center})`}
    />
  );
}
