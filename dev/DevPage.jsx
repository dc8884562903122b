import { SafeAreaProvider } from 'react-native-safe-area-context';
import ThemeProvider from '../src/providers/ThemeProvider';
import PageLayout from './page/PageLayout';
import ScenarioError from './page/ScenarioError';
import useScenario from './page/useScenario';

const DevPage = () => {
  const scenario = useScenario();
  if (!scenario) return null;
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        {scenario.error ? (
          <ScenarioError {...scenario} />
        ) : (
          <PageLayout key={scenario.name} scenario={scenario} />
        )}
      </ThemeProvider>
    </SafeAreaProvider>
  );
};

export default DevPage;
