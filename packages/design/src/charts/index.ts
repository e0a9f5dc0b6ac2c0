export { BarChart } from './BarChart';
export { PieChart } from './PieChart';
export { ProgressBar, ProgressRing } from './Progress';
