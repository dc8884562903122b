import EmptyState from '../components/common/EmptyState';
import useProfile from '../hooks/useProfile';

const FirstRunScreen = () => {
  const { updateProfile } = useProfile();
  const onPress = () => updateProfile({ hasCompletedFirstRun: true });
  return <EmptyState title="Featherturn" action={{ label: 'Get started', onPress }} />;
};

export default FirstRunScreen;
