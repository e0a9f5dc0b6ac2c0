export { DRINK_ICONS } from './drinkIcons';
