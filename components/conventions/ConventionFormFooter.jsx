import isEmpty from 'lodash/isEmpty';
import { useFormState } from 'react-hook-form';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** `call` is the result of `useCallable`. An invalid field can be off screen, hence the notice. */
export function ConventionFormFooter({ form, label, call, onSubmit }) {
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const isInvalid = isSubmitted && !isEmpty(errors);
  return (
    <>
      <Notice message={isInvalid ? 'Check the marked fields.' : call.errorMessage} />
      <Button label={label} pending={call.isPending} onPress={form.handleSubmit(onSubmit)} />
    </>
  );
}
