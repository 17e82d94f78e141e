import { DateTime } from 'luxon';

import { formatCount } from './text';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function getCurrentTimestamp(): string {
  return new Date().toISOString();
}

/** `8 Jan 2027`, in the device's time zone. */
export function formatDate(timestamp: string): string {
  return DateTime.fromMillis(Date.parse(timestamp), { locale: 'en-US' }).toFormat('d LLL yyyy');
}

/** Luxon's `toRelative` needs `Intl.RelativeTimeFormat`, which Hermes does not have. */
export function formatRelativeDate(timestamp: string, nowMs: number): string {
  const timeMs = Date.parse(timestamp);
  const elapsedMs = nowMs - timeMs;
  if (elapsedMs < MINUTE_MS) return 'Just now';
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;

  const dayCount = Math.round((getStartOfDayMs(nowMs) - getStartOfDayMs(timeMs)) / DAY_MS);
  if (dayCount === 0) return `${Math.floor(elapsedMs / HOUR_MS)} hr ago`;
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < 7) return `${dayCount} days ago`;
  if (dayCount < 35) return `${formatCount(Math.floor(dayCount / 7), 'week')} ago`;
  return formatDate(timestamp);
}

function getStartOfDayMs(timeMs: number): number {
  return new Date(timeMs).setHours(0, 0, 0, 0);
}
