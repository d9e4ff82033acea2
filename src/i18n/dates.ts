import dayjs from 'dayjs';

/** Returns "Today", "Yesterday" or "Jan 8, 2027" in the device's time zone. */
export function formatDay(isoDate: string): string {
  const date = dayjs(isoDate);
  if (date.isSame(dayjs(), 'day')) return 'Today';
  if (date.isSame(dayjs().subtract(1, 'day'), 'day')) return 'Yesterday';
  return date.format('MMM D, YYYY');
}

export function formatDateTime(isoDate: string): string {
  return `${formatDay(isoDate)}, ${dayjs(isoDate).format('h:mm A')}`;
}
