import EmptyState from '../common/EmptyState';
import StackScreen from '../common/StackScreen';

const MissingSession = ({ onBack }) => (
  <StackScreen title="Session" onBack={onBack}>
    <EmptyState
      icon="trash-can-outline"
      title="This session is no longer here"
      message="It was deleted from this phone."
      action={{ label: 'Go back', onPress: onBack }}
    />
  </StackScreen>
);

export default MissingSession;
