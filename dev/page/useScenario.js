import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { createScenarioServices } from '../scenarios';
import { startSimulator } from '../simulator/engine/simulator';

const DEFAULT_SCENARIO_NAME = 'history';

const parseScenarioName = (url) => url?.match(/[?&]scenario=([^&#]+)/)?.[1] ?? null;

const loadScenario = async (name) => {
  try {
    const services = await createScenarioServices(name);
    return { name, services, simulator: await startSimulator(services) };
  } catch (error) {
    return { name, error };
  }
};

/**
 * Returns `{ name, services, simulator }` or `{ name, error }` for the scenario in the page's address
 * or, on a development build, in a link such as featherturn://?scenario=empty; null while it loads.
 */
const useScenario = () => {
  const [name, setName] = useState(null);
  const [scenario, setScenario] = useState(null);

  useEffect(() => {
    Linking.getInitialURL().then((url) =>
      setName((linkedName) => linkedName ?? parseScenarioName(url) ?? DEFAULT_SCENARIO_NAME),
    );
    const subscription = Linking.addEventListener('url', ({ url }) =>
      setName((previousName) => parseScenarioName(url) ?? previousName),
    );
    return () => subscription.remove();
  }, []);

  // Fast Refresh runs effects again; the loaded scenario, with its data, must survive that.
  useEffect(() => {
    if (name === null || name === scenario?.name) return;
    scenario?.simulator?.terminateWatch();
    loadScenario(name).then(setScenario);
  }, [name, scenario]);

  return scenario;
};

export default useScenario;
