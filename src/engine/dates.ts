import { format } from 'date-fns/format';

type Instant = Date | string | number;

/** "Jan 7, 2027", in the phone's time zone. */
export const formatDate = (date: Instant): string => format(date, 'MMM d, yyyy');

/** "Jan 7, 2027, 7:04 AM". */
export function formatMoment(date: Instant, uses24Hours: boolean, withSeconds: boolean): string {
  const minutes = withSeconds ? 'mm:ss' : 'mm';
  return `${formatDate(date)}, ${format(date, uses24Hours ? `HH:${minutes}` : `h:${minutes}\u00a0a`)}`;
}
