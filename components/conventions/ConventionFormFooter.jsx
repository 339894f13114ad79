import isEmpty from 'lodash/isEmpty';
import { useFormState } from 'react-hook-form';
import { getErrorMessage } from '../../constants/refusals';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** `mutation` saves `form`. An invalid field can be off screen, hence the notice. */
export function ConventionFormFooter({ form, label, mutation, onSubmit }) {
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const isInvalid = isSubmitted && !isEmpty(errors);
  const errorMessage = mutation.error && getErrorMessage(mutation.error);
  return (
    <>
      <Notice message={isInvalid ? 'Check the marked fields.' : errorMessage} />
      <Button label={label} pending={mutation.isPending} onPress={form.handleSubmit(onSubmit)} />
    </>
  );
}
