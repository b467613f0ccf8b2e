import { format } from 'date-fns/format';

/** "Jan 7, 2027", in the phone's time zone. */
export const formatDate = (date: Date | string | number): string => format(date, 'MMM d, yyyy');
