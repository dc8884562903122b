const STORAGE_KEY_PREFIX = 'featherturn:v1:';

export const PROFILE_KEY = `${STORAGE_KEY_PREFIX}profile`;
export const REMINDERS_KEY = `${STORAGE_KEY_PREFIX}reminders`;
export const IMPORT_FAILURE_KEY = `${STORAGE_KEY_PREFIX}importFailure`;
export const SUMMARY_KEY_PREFIX = `${STORAGE_KEY_PREFIX}summary:`;
export const DETAIL_KEY_PREFIX = `${STORAGE_KEY_PREFIX}detail:`;

export const getSummaryKey = (sessionId) => `${SUMMARY_KEY_PREFIX}${sessionId}`;
export const getDetailKey = (sessionId) => `${DETAIL_KEY_PREFIX}${sessionId}`;
