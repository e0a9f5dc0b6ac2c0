export { getDayPeriod } from './dayPeriod';
