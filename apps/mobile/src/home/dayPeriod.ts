import type { TimeOfDay } from '@homnay/contracts';

export function getDayPeriod(time: TimeOfDay): 'morning' | 'afternoon' | 'evening' {
  if (time < '04:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}
