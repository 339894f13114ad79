import { useEffect, useRef } from 'react';
import { useProfile } from '../../hooks/useProfile';
import { useSignOut } from '../../hooks/useSignOut';

/**
 * Signs out when the profile disappears, which only an account deletion causes: one from another
 * phone or the web page, or one whose reply was lost. Mount it once per signed-in session.
 */
export function DeletionWatcher() {
  const { data: profile } = useProfile();
  const { mutate: signOut } = useSignOut();
  const hadProfileRef = useRef(false);

  useEffect(() => {
    if (profile) hadProfileRef.current = true;
    else if (profile === null && hadProfileRef.current) signOut();
  }, [profile, signOut]);

  return null;
}
