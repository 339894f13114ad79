import { ExpoRoot } from 'expo-router';
import { AppProviders } from './components/shell/AppProviders';

const routes = require.context('./app');

/** `services` holds every connection to the outside; an entry point creates it. */
export function App({ services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
