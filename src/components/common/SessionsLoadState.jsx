import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

/** What a screen shows in place of its content while the sessions' `status` is not "ready". */
const SessionsLoadState = ({ status, onRetry }) =>
  status === 'loading' ? (
    <LoadingState label="Loading sessions" />
  ) : (
    <ErrorState title="Your sessions could not be loaded" onRetry={onRetry} />
  );

export default SessionsLoadState;
