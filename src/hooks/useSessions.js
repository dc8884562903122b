import SessionsContext from '../context/Sessions.context';
import useRequiredContext from './useRequiredContext';

/** Returns the session summaries, newest first, with the sync state and the actions on them. */
const useSessions = () => useRequiredContext(SessionsContext, 'SessionsProvider');

export default useSessions;
