import { registerRootComponent } from 'expo';
import { App } from './App';
import './src/platform/offlinePage';

registerRootComponent(App);
