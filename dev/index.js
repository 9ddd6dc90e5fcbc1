import { registerRootComponent } from 'expo';
import { getLinkingURL } from 'expo-linking';
import App from '../src/App';
import { createDevDependencies } from './devDependencies';

const launchUrl = getLinkingURL();
const parameters = launchUrl ? Object.fromEntries(new URL(launchUrl).searchParams) : {};
const dependencies = createDevDependencies(parameters);

registerRootComponent(() => <App dependencies={dependencies} />);
