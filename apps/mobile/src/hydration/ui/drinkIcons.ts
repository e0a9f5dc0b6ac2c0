import type { DrinkType } from '@homnay/contracts';
import {
  Beer,
  Citrus,
  Coffee,
  CupSoda,
  Droplets,
  GlassWater,
  Leaf,
  Milk,
  Wine,
  Zap,
  type LucideIcon,
} from 'lucide-react-native';

export const DRINK_ICONS: Record<DrinkType, LucideIcon> = {
  water: GlassWater,
  tea: Leaf,
  coffee: Coffee,
  juice: Citrus,
  milk: Milk,
  soda: CupSoda,
  sports_drink: Zap,
  beer: Beer,
  wine: Wine,
  other: Droplets,
};
