import {AppRegistry} from 'react-native';
import {name} from '../app.json';
import {App} from '../src/App';
import type {AppServices} from '../src/services/appServices';
import {deviceServices} from './deviceServices';

/** Joins what an entry point chooses to the phone's own parts. */
export function registerApp(
  chosen: Omit<AppServices, keyof typeof deviceServices>,
) {
  const services = {...deviceServices, ...chosen};
  const Caserito = () => <App services={services} />;
  AppRegistry.registerComponent(name, () => Caserito);
}
