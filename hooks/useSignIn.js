import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { subscribeToLinks } from '../services/signInBrowser';
import { createSignInFlow } from '../services/signInFlow';

/** Returns `{ status, error, continueSignIn }`, and finishes the sign-in when its link arrives. */
export function useSignIn() {
  const services = useServices();
  const [flow] = useState(() => createSignInFlow(services));
  const state = useStore(flow.store);

  useEffect(() => subscribeToLinks(flow.handleUrl), [flow]);

  return { ...state, continueSignIn: flow.continueSignIn };
}
