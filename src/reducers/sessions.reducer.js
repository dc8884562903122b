export const INITIAL_SESSIONS_STATE = {
  status: 'loading',
  sessions: [],
  unreadableIds: [],
  /** Valid payloads that wait in the inbox because they could not be written. */
  unsavedIds: [],
  isImporting: false,
  hasImportFailed: false,
  hasReceivedSession: false,
};

/** `startedAt` may carry any UTC offset, so its text does not sort by time. */
const sortNewestFirst = (sessions) =>
  sessions
    .map((session) => ({ session, startMs: Date.parse(session.startedAt) }))
    .sort(
      (first, second) =>
        second.startMs - first.startMs || (first.session.id < second.session.id ? -1 : 1),
    )
    .map(({ session }) => session);

const indexById = (sessions) => new Map(sessions.map((session) => [session.id, session]));

const excludeId = (ids, sessionId) => ids.filter((id) => id !== sessionId);

/** Only the note and the health status of a stored summary ever change. */
const reuseUnchangedSessions = (loadedSessions, currentSessions) => {
  const currentById = indexById(currentSessions);
  return loadedSessions.map((loaded) => {
    const current = currentById.get(loaded.id);
    const isUnchanged =
      current?.note === loaded.note && current.healthSynced === loaded.healthSynced;
    return isUnchanged ? current : loaded;
  });
};

const replaceSessions = (sessions, updatedSessions) => {
  const updatedById = indexById(updatedSessions);
  return sessions.map((session) => updatedById.get(session.id) ?? session);
};

const insertSession = (sessions, session) =>
  sessions.some(({ id }) => id === session.id) ? sessions : sortNewestFirst([session, ...sessions]);

const finishImport = (state, { sessionId, outcome, session }) => {
  const next = { ...state, isImporting: false, unsavedIds: excludeId(state.unsavedIds, sessionId) };
  if (outcome === 'rejected') return { ...next, hasImportFailed: true };
  if (outcome === 'saveFailed') return { ...next, unsavedIds: [...next.unsavedIds, sessionId] };
  return {
    ...next,
    sessions: outcome === 'stored' ? insertSession(state.sessions, session) : state.sessions,
    unreadableIds: excludeId(state.unreadableIds, sessionId),
    hasReceivedSession: true,
  };
};

export const sessionsReducer = (state, action) => {
  switch (action.type) {
    case 'SESSIONS_LOADED':
      return {
        ...state,
        status: 'ready',
        sessions: sortNewestFirst(reuseUnchangedSessions(action.sessions, state.sessions)),
        unreadableIds: action.unreadableIds,
        hasImportFailed: action.hasImportFailed,
        hasReceivedSession: action.hasReceivedSession,
      };
    case 'LOAD_FAILED':
      return { ...state, status: 'error' };
    case 'IMPORT_STARTED':
      return { ...state, isImporting: true };
    case 'IMPORT_FINISHED':
      return finishImport(state, action);
    case 'IMPORT_FAILURE_DISMISSED':
      return { ...state, hasImportFailed: false };
    case 'SESSIONS_UPDATED':
      return { ...state, sessions: replaceSessions(state.sessions, action.sessions) };
    case 'SESSION_DELETED':
      return { ...state, sessions: state.sessions.filter(({ id }) => id !== action.sessionId) };
    default:
      throw new Error(`action.type must name a sessions event, got ${action.type}`);
  }
};
