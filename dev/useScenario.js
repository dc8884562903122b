import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { createScenarioServices } from './scenarios';

const DEFAULT_SCENARIO_NAME = 'history';

const parseScenarioName = (url) => url?.match(/[?&]scenario=([^&#]+)/)?.[1] ?? null;

/**
 * Returns `{ name, services, error }` for the scenario in the page's address or, on a development
 * build, in a link such as featherturn://?scenario=empty. Returns null while the first one loads.
 */
const useScenario = () => {
  const [scenario, setScenario] = useState(null);

  useEffect(() => {
    const loadScenario = async (name) => {
      try {
        setScenario({ name, services: await createScenarioServices(name), error: null });
      } catch (error) {
        setScenario({ name, services: null, error });
      }
    };

    Linking.getInitialURL().then((url) =>
      loadScenario(parseScenarioName(url) ?? DEFAULT_SCENARIO_NAME),
    );
    const subscription = Linking.addEventListener('url', ({ url }) => {
      const name = parseScenarioName(url);
      if (name) loadScenario(name);
    });
    return () => subscription.remove();
  }, []);

  return scenario;
};

export default useScenario;
