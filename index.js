import { registerRootComponent } from 'expo';
import App from './src/App';
import { createDeviceDependencies } from './src/device/deviceDependencies';

const dependencies = createDeviceDependencies();

registerRootComponent(() => <App dependencies={dependencies} />);
