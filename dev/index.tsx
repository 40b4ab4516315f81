import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { createDeviceServices } from '../src/services/deviceServices';
import { applyBrowserStandIns } from './browserServices';

const deviceServices = createDeviceServices();
const services = Platform.OS === 'web' ? applyBrowserStandIns(deviceServices) : deviceServices;

registerRootComponent(() => <App services={services} />);
