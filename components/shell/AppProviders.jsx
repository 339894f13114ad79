import { KeyboardProvider } from 'react-native-keyboard-controller';
import { OutboxProvider } from '../../context/OutboxContext';
import { ServicesContext } from '../../context/ServicesContext';
import { SessionProvider } from '../../context/SessionContext';

export function AppProviders({ services, children }) {
  return (
    <ServicesContext value={services}>
      <SessionProvider>
        <OutboxProvider>
          <KeyboardProvider>{children}</KeyboardProvider>
        </OutboxProvider>
      </SessionProvider>
    </ServicesContext>
  );
}
