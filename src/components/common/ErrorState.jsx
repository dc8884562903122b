import EmptyState from './EmptyState';

const ErrorState = ({ title, message = 'Nothing has been changed or deleted.', onRetry }) => (
  <EmptyState
    icon="alert-circle-outline"
    color="warning"
    title={title}
    message={message}
    action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
  />
);

export default ErrorState;
