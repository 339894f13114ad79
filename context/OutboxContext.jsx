import { createContext, use, useEffect, useState } from 'react';
import { sendOutboxItem } from '../firebase/sendOutboxItem';
import { useConnection } from '../hooks/useConnection';
import { createOutbox } from '../services/outbox';
import { createStoredMap } from '../services/storedMap';
import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';

const FORMAT_VERSION = 1;

const OutboxContext = createContext(null);

function createUserStores(services, { userId, connection }) {
  const createUserMap = (name) =>
    createStoredMap(services.storage, `${name}/v${FORMAT_VERSION}/${userId}/`);

  const outbox = createOutbox({
    storedItems: createUserMap('outbox'),
    getNow: services.clock.getNow,
    sendItem: (item) =>
      sendOutboxItem(services, userId, item).catch((error) => {
        connection.checkConnection();
        throw error;
      }),
  });
  return { outbox, drafts: createUserMap('drafts'), readMarkers: createUserMap('readMarkers') };
}

function UserOutboxProvider({ children }) {
  const services = useServices();
  const session = useSession();
  const { isOffline } = useConnection();
  const [stores] = useState(() => createUserStores(services, session));
  const { outbox, drafts, readMarkers } = stores;
  const canSend = Boolean(session.userId) && !isOffline;

  useEffect(() => {
    Promise.all([outbox.loadItems(), drafts.loadValues(), readMarkers.loadValues()]).catch(
      console.error,
    );
  }, [outbox, drafts, readMarkers]);

  useEffect(() => {
    if (!canSend) return undefined;
    outbox.startSending();
    return outbox.stopSending;
  }, [outbox, canSend]);

  return <OutboxContext value={stores}>{children}</OutboxContext>;
}

/** Sends the signed-in user's unsent messages and posts whenever the device is online. */
export function OutboxProvider({ children }) {
  const { userId } = useSession();
  return <UserOutboxProvider key={userId}>{children}</UserOutboxProvider>;
}

/** Returns `{ outbox, drafts, readMarkers }`, the user's data that exists only on this phone. */
export function useOutboxStores() {
  return use(OutboxContext);
}
