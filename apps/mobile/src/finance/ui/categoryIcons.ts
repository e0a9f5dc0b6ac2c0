import type { Category, CategoryKey } from '@homnay/contracts';
import {
  ArrowLeftRight,
  Baby,
  Banknote,
  Briefcase,
  Clapperboard,
  Coffee,
  Dumbbell,
  Fuel,
  Gift,
  GraduationCap,
  HeartPulse,
  House,
  PawPrint,
  PiggyBank,
  Plane,
  ReceiptText,
  ShoppingBag,
  ShoppingBasket,
  Smartphone,
  Tag,
  Utensils,
  type LucideIcon,
} from 'lucide-react-native';

const DEFAULT_ICONS: Record<CategoryKey, LucideIcon> = {
  other: Tag,
  food: Utensils,
  groceries: ShoppingBasket,
  transport: Fuel,
  shopping: ShoppingBag,
  bills: ReceiptText,
  housing: House,
  health: HeartPulse,
  entertainment: Clapperboard,
  education: GraduationCap,
  gift: Gift,
  transfer: ArrowLeftRight,
  salary: Banknote,
};

/** The keys are the values of `Category.icon`. */
export const CATEGORY_ICONS = {
  ...DEFAULT_ICONS,
  coffee: Coffee,
  travel: Plane,
  pets: PawPrint,
  children: Baby,
  sport: Dumbbell,
  phone: Smartphone,
  work: Briefcase,
  savings: PiggyBank,
};

export function getCategoryIcon(category: Category | null | undefined): LucideIcon {
  const icons: Partial<Record<string, LucideIcon>> = CATEGORY_ICONS;
  return (category && icons[category.icon]) ?? Tag;
}
