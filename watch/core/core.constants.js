/** A session with less active time than this and no swing is discarded after a prompt. */
export const MIN_SESSION_MS = 30000;

/** A session ends by itself at either limit, so its payload always fits the phone's limits. */
export const MAX_SESSION_MS = 12 * 60 * 60 * 1000;
export const MAX_SWING_COUNT = 20000;

/** Readings outside this range are sensor errors; Wear OS reports 0 without skin contact. */
export const MIN_HEART_RATE_BPM = 25;
export const MAX_HEART_RATE_BPM = 250;
export const HEART_RATE_STALE_MS = 15000;

/** Calorie estimate for a watch that reports no active energy: social badminton, average adult. */
export const BADMINTON_MET = 5.5;
export const ASSUMED_BODY_MASS_KG = 70;

/** Half of the 10 s that a crash may lose, so one late or torn write stays within that bound. */
export const JOURNAL_INTERVAL_MS = 5000;

/** After a longer downtime the player has probably left the court, so recovery ends the session. */
export const MAX_RESUMABLE_DOWNTIME_MS = 10 * 60 * 1000;

/** Delay before a failed payload write or transfer is attempted again. */
export const RETRY_DELAY_MS = 15000;

/** Delay before an unanswered transfer is repeated; long, because the phone app may be closed. */
export const RESEND_DELAY_MS = 5 * 60 * 1000;

export const RECENT_VERDICT_COUNT = 8;
export const PAYLOAD_VERSION = 1;
export const JOURNAL_VERSION = 1;
