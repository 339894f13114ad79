import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';
import { signOutUser } from '../firebase/authState';
import { useServices } from './ServicesContext';
import { startSessionLifecycle } from './sessionLifecycle';

// The connection monitor decides what is offline, so react-query must not pause a request.
const QUERY_DEFAULTS = {
  queries: { networkMode: 'always', retry: false },
  mutations: { networkMode: 'always', gcTime: 0 },
};

export const SessionContext = createContext({ status: 'signed-out' });

export function SessionProvider({ children }) {
  const services = useServices();
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  const [session, setSession] = useState({ status: 'loading' });

  useEffect(() => startSessionLifecycle(services, setSession), [services]);
  useEffect(() => () => queryClient.clear(), [queryClient, session.userId]);

  return (
    <SessionContext value={{ ...session, signOut: () => signOutUser(services.auth) }}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

/** Returns `{ status, signOut }` and, when signed in, `{ userId, cache, resources, connection }`. */
export function useSession() {
  return use(SessionContext);
}
