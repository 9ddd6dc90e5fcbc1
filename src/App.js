import { ExpoRoot } from 'expo-router';
import { DependenciesContext } from './dependencies';

const routeContext = require.context('../app');

export default function App({ dependencies }) {
  return (
    <DependenciesContext value={dependencies}>
      <ExpoRoot context={routeContext} />
    </DependenciesContext>
  );
}
