export const MAX_RECORDING_MS = 5 * 60_000;
export const RECORDING_WARNING_MS = MAX_RECORDING_MS - 30_000;

/** `m:ss`, rounded down. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
