/** Formats `durationSec` as minutes and seconds: "0:42". */
export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.floor(durationSec);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
