import type { Clock } from '@/services/clock';

export class FakeClock implements Clock {
  /** Friday 8 January 2027 at 9 pm. Tests run in UTC. */
  now = new Date(2027, 0, 8, 21);
  timeZone = 'UTC';

  getNow() {
    return this.now;
  }

  getTimeZone() {
    return this.timeZone;
  }
}
