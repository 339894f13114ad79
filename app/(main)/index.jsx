import { router, useFocusEffect } from 'expo-router';
import { useLastConventionId } from '../../hooks/useLastConvention';

export default function StartRoute() {
  const conventionId = useLastConventionId();

  useFocusEffect(() => {
    if (conventionId) router.replace(`/conventions/${conventionId}/tables`);
    else router.dismissTo('/conventions');
  });

  return null;
}
