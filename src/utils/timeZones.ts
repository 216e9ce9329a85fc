import type { LocalDate } from './dates';

// No time zone changes its offset twice within this span.
const OFFSET_SAMPLE_DISTANCE_MS = 24 * 60 * 60 * 1000;

const WALL_CLOCK_FORMAT: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: false,
};

/**
 * Converts between instants and the calendar of the phone's current time zone. `Date` cannot do
 * this after a flight, because Hermes caches the time zone until the app restarts.
 */
export class TimeZoneConverter {
  private readonly formatter: Intl.DateTimeFormat;

  constructor(timeZone: string) {
    try {
      this.formatter = new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_FORMAT, timeZone });
    } catch {
      // Hermes rejects some names that phones report. Without a name it uses the system's zone.
      this.formatter = new Intl.DateTimeFormat('en-US', WALL_CLOCK_FORMAT);
    }
  }

  getHour(instantMs: number): number {
    return new Date(this.getWallClockMs(instantMs)).getUTCHours();
  }

  getLocalDate(instantMs: number): LocalDate {
    return new Date(this.getWallClockMs(instantMs)).toISOString().slice(0, 10);
  }

  /**
   * The instant of `time` (`HH:mm`) on `date`. When daylight saving repeats that time, this is its
   * first occurrence. When it skips that time, this is later by the skipped span.
   */
  getInstantMs(date: LocalDate, time: string): number {
    const wallClockMs = Date.parse(`${date}T${time}:00Z`);
    const offsetBeforeMs = this.getOffsetMs(wallClockMs - OFFSET_SAMPLE_DISTANCE_MS);
    const offsetAfterMs = this.getOffsetMs(wallClockMs + OFFSET_SAMPLE_DISTANCE_MS);
    const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
      (offsetMs) => this.getOffsetMs(wallClockMs - offsetMs) === offsetMs,
    );
    return wallClockMs - (validOffsetMs ?? offsetBeforeMs);
  }

  private getOffsetMs(instantMs: number): number {
    return this.getWallClockMs(instantMs) - instantMs;
  }

  /** The zone's clock reading at `instantMs`, to the minute, encoded as if it were UTC. */
  private getWallClockMs(instantMs: number): number {
    const fields = this.formatter.format(instantMs).match(/\d+/g) ?? [];
    const [month = NaN, day, year = NaN, hour = NaN, minute] = fields.map(Number);
    // Some engines print midnight as hour 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute);
  }
}
