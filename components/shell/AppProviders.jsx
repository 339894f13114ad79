import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ServicesContext } from '../../context/ServicesContext';
import { SessionProvider } from '../../context/SessionContext';

export function AppProviders({ services, children }) {
  return (
    <ServicesContext value={services}>
      <SessionProvider>
        <KeyboardProvider>{children}</KeyboardProvider>
      </SessionProvider>
    </ServicesContext>
  );
}
