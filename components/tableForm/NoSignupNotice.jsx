import { useConvention } from '../../context/ConventionContext';
import { getNoSignupReason } from '../../domain/tableForm';
import { useNow } from '../../hooks/useNow';
import { Notice } from '../ui/Notice';

const CAUSES = {
  'signup-closed': 'Sign-up for this convention has closed.',
  'signup-not-open': 'Sign-up opens only after this game starts.',
  'table-started': 'Sign-up closes when a game starts.',
};

export function NoSignupNotice({ startAt }) {
  const { convention } = useConvention();
  const reason = getNoSignupReason(convention, startAt, useNow());
  if (!reason) return null;
  return (
    <Notice
      tone="warning"
      title="Nobody will be able to sign up"
      message={`${CAUSES[reason]} You can still seat walk-ins.`}
    />
  );
}
