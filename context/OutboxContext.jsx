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
    sendItem: (item) => sendOutboxItem(services, userId, item),
    onFailure: connection.checkConnection,
  });
  return {
    connection,
    outbox,
    drafts: createUserMap('drafts'),
    readMarkers: createUserMap('readMarkers'),
  };
}

/** Sends the signed-in user's unsent messages and posts whenever the device is online. */
export function OutboxProvider({ children }) {
  const services = useServices();
  const session = useSession();
  const { isOffline } = useConnection();
  const [stores, setStores] = useState(null);
  const isSignedIn = session.status === 'signed-in';

  // Each session has its own connection, and gets its own stores before any screen renders.
  if (isSignedIn && stores?.connection !== session.connection) {
    setStores(createUserStores(services, session));
  }

  useEffect(() => {
    if (!stores) return;
    const { outbox, drafts, readMarkers } = stores;
    Promise.all([outbox.loadItems(), drafts.loadValues(), readMarkers.loadValues()]).catch(
      console.error,
    );
  }, [stores]);

  useEffect(() => {
    if (!isSignedIn || isOffline) return undefined;
    stores.outbox.startSending();
    return stores.outbox.stopSending;
  }, [stores, isSignedIn, isOffline]);

  return <OutboxContext value={stores}>{children}</OutboxContext>;
}

/** Returns `{ outbox, drafts, readMarkers }`, the user's data that exists only on this phone. */
export function useOutboxStores() {
  return use(OutboxContext);
}
