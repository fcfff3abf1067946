/** Where a finger lifted, and when by the event's own clock, which a busy thread doesn't delay. */
interface Tap {
  pageX: number;
  pageY: number;
  timeStamp: number;
}

/** From lift to lift: a gap of 400 ms and the tap itself. In points: less than to the next control. */
export const DOUBLE_TAP = { ms: 500, points: 32 };

let firstTap: Tap | undefined;

export function noteFirstTap(tap: Tap): void {
  firstTap = tap;
}

export const isSecondTap = ({ pageX, pageY, timeStamp }: Tap) =>
  !!firstTap &&
  timeStamp - firstTap.timeStamp <= DOUBLE_TAP.ms &&
  Math.hypot(pageX - firstTap.pageX, pageY - firstTap.pageY) <= DOUBLE_TAP.points;
