import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import { LoginSwitcher } from './LoginSwitcher';

export function DevRoot({ services }) {
  return (
    <SafeAreaProvider>
      <App services={services} />
      <LoginSwitcher auth={services.auth} />
    </SafeAreaProvider>
  );
}
