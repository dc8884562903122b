import ErrorState from './ErrorState';
import LoadingState from './LoadingState';
import TabScreen from './TabScreen';

/** What a tab shows while the sessions' `status` is not "ready". */
const SessionsLoadScreen = ({ title, status, onRetry }) => (
  <TabScreen title={title}>
    {status === 'loading' ? (
      <LoadingState label="Loading sessions" />
    ) : (
      <ErrorState title="Your sessions could not be loaded" onRetry={onRetry} />
    )}
  </TabScreen>
);

export default SessionsLoadScreen;
