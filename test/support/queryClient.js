import { QueryClient } from '@tanstack/react-query';

/** Creates a client that starts no garbage-collection timer, which would outlive its test. */
export function createTestQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { gcTime: Infinity },
    },
  });
}
