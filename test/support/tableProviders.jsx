import { QueryClientProvider } from '@tanstack/react-query';
import { ConventionContext } from '../../context/ConventionContext';
import { ServicesContext } from '../../context/ServicesContext';
import { createTestQueryClient } from './queryClient';
import { CONVENTION, getInstant, ROOMS } from './tableRows';
import { createTestClock } from './testClock';

const CONVENTION_CONTEXT = {
  convention: { ...CONVENTION, signupOpensAt: 0, signupClosesAt: getInstant('23:00') },
  rooms: ROOMS,
  membership: { userId: 'sam', role: 'attendee' },
};

/** Returns a render `wrapper` in which the attendee "sam" has CONVENTION open at `now`. */
export function createTableProviders({ now = getInstant('09:00'), config = {} } = {}) {
  const services = { clock: createTestClock(now), config };
  const queryClient = createTestQueryClient();
  return function TableProviders({ children }) {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <ConventionContext value={CONVENTION_CONTEXT}>{children}</ConventionContext>
        </QueryClientProvider>
      </ServicesContext>
    );
  };
}
