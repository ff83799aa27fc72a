import { formatMiles } from '../../core/format.js';
import { t } from '../../core/i18n.js';

/** `['4.2 mi', '18 min']` */
export function describeDrive({ metres, seconds }) {
  const whole = Math.ceil(seconds / 60);
  const time = { hours: Math.floor(whole / 60), minutes: whole % 60 };
  return [formatMiles(metres), t(time.hours > 0 ? 'route.hours' : 'route.minutes', time)];
}
