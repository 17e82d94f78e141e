const DISK_FULL = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space/i;

/** Follows `summary`, which says what did not happen, with what the user can do about `error`. */
export function describeFailure(summary: string, error: unknown): string {
  const advice = DISK_FULL.test(String(error))
    ? 'Your phone is out of storage. Free up some space and try again.'
    : 'Please try again.';
  return `${summary} ${advice}`;
}
