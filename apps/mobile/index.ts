import { registerRootComponent } from 'expo';
import { App } from './src/app/app.tsx';

registerRootComponent(App);
