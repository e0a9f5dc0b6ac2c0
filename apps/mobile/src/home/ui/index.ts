export { LoveCounterCard } from './LoveCounterCard';
export { MoneyCard } from './MoneyCard';
export { QuickActions } from './QuickActions';
export { ScheduleCard } from './ScheduleCard';
export { WaterCard } from './WaterCard';
