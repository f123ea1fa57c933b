import {registerRootComponent} from 'expo';
import './global.css';
import {createDeviceServices} from '@adapters/createDeviceServices';
import {App} from './App';

// Created outside the component: Android delivers a notification tap to
// Notifee's background handler before any component is mounted.
const services = createDeviceServices();

function DeviceApp() {
  return <App services={services} />;
}

// Registers the component as "main", the name that both native projects load.
registerRootComponent(DeviceApp);
