/** Returns the `[timeMs, ax, ay, az, gx, gy, gz]` row of the mirrored motion on the other arm. */
export const mirrorRow = ([timeMs, ax, ay, az, gx, gy, gz]) => [timeMs, ax, -ay, az, -gx, gy, -gz];

/** Returns the row of the same motion with the watch rotated 180° about its display axis. */
export const reverseCrown = ([timeMs, ax, ay, az, gx, gy, gz]) => [
  timeMs,
  -ax,
  -ay,
  az,
  -gx,
  -gy,
  gz,
];
