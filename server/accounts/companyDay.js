import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

/** The day that a company's calendar shows at `time`. */
export const companyDay = ({ timeZone }, time) => format(time, 'yyyy-MM-dd', { in: tz(timeZone) });
