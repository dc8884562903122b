import { createPreferences } from './preferences.js';

export const createState = () => ({
  nowMs: 0,
  /** The effects of the event being handled. */
  effects: [],
  preferences: createPreferences(),
  /** The wrist in the watch's system settings, where the platform reports one. */
  wrist: null,
  isHeartRateDenied: false,
  /** stopped → requestingPermissions → starting → active → stopped */
  workoutStatus: 'stopped',
  /** The session in progress, or null. */
  recording: null,
  /** The session that the summary screen shows, or null. */
  endedSession: null,
  notice: null,
  outbox: [],
  isLinkAvailable: false,
});
