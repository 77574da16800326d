import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

/** Returns "Jan 4, 2027". */
export function formatFullDate(epochMs: number): string {
  return format(epochMs, 'MMM d, yyyy');
}

/** Returns "Today", "Yesterday", "Jan 4", or the full date for another year. */
export function formatDay(epochMs: number): string {
  if (isToday(epochMs)) {
    return 'Today';
  }
  if (isYesterday(epochMs)) {
    return 'Yesterday';
  }
  return isThisYear(epochMs) ? format(epochMs, 'MMM d') : formatFullDate(epochMs);
}

/** Returns "Today, 9:12 AM". */
export function formatDayAndTime(epochMs: number): string {
  return `${formatDay(epochMs)}, ${format(epochMs, 'h:mm a')}`;
}
