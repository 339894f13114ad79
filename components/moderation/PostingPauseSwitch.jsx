import { useConvention } from '../../context/ConventionContext';
import { useCallable } from '../../hooks/useCallable';
import { SwitchField } from '../ui/SwitchField';

export function PostingPauseSwitch() {
  const { convention } = useConvention();
  const { mutate, isPending, variables, errorMessage } = useCallable('setPostingPaused');
  return (
    <SwitchField
      label="Pause posting"
      hint="Attendees can read, but not write."
      error={errorMessage}
      value={isPending ? variables.postingPaused : Boolean(convention.postingPaused)}
      disabled={isPending}
      onChange={(postingPaused) => mutate({ conventionId: convention.id, postingPaused })}
    />
  );
}
