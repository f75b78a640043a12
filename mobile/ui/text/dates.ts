import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { isSameYear } from 'date-fns/isSameYear'

const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' })

/** The local date, such as "Jan 10, 2027". */
export function formatDate(timestamp: string): string {
  return format(timestamp, 'MMM d, yyyy')
}

/** "Today", "Yesterday", "Fri, Jan 8", or in another year "Thu, Dec 31, 2026". */
export function formatRelativeDate(timestamp: string, today: Date): string {
  const dayCount = differenceInCalendarDays(today, timestamp)
  if (dayCount === 0) return 'Today'
  if (dayCount === 1) return 'Yesterday'
  return format(timestamp, isSameYear(timestamp, today) ? 'EEE, MMM d' : 'EEE, MMM d, yyyy')
}

/** The local time, on the 12-hour or 24-hour clock of the phone's locale. */
export function formatTime(timestamp: string): string {
  return TIME_FORMAT.format(new Date(timestamp))
}
