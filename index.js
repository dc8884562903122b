import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './App';
import { createDeviceServices } from './src/services/deviceServices';

preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
