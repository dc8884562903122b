import { Text } from 'react-native';
import App from '../App';
import useScenario from './useScenario';

const DevPage = () => {
  const scenario = useScenario();
  if (!scenario) return null;
  if (scenario.error) return <Text role="alert">{scenario.error.message}</Text>;
  return <App key={scenario.name} services={scenario.services} />;
};

export default DevPage;
