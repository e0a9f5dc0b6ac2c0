import { Check, CircleAlert, Info, TriangleAlert, type LucideIcon } from 'lucide-react-native';

import type { StatusTone } from '../tokens';

/** Each severity has its own shape, so colour is never the only signal. */
export const STATUS_ICONS: Record<StatusTone, LucideIcon> = {
  muted: Info,
  accent: Info,
  success: Check,
  warning: CircleAlert,
  danger: TriangleAlert,
};
