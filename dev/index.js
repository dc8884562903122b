import { registerRootComponent } from 'expo';
import DevPage from './DevPage';

registerRootComponent(DevPage);
