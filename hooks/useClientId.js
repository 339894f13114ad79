import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { createClientId } from '../firebase/records';

/** Returns one client id for the life of a form, so that a repeated save creates one document. */
export function useClientId() {
  const { firestore } = useServices();
  const [clientId] = useState(() => createClientId(firestore));
  return clientId;
}
