import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useForm, useFormState } from 'react-hook-form';
import { getErrorMessage, getRefusalMessage } from '../../constants/refusals';
import { useConvention } from '../../context/ConventionContext';
import { LIMITS } from '../../domain/limits';
import { postFieldsSchema } from '../../domain/schemas/post';
import { useNow } from '../../hooks/useNow';
import { usePostingPaused } from '../../hooks/usePostingPaused';
import { usePushPermission } from '../../hooks/usePushPermission';
import { createFormResolver } from '../../utils/formResolver';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { FormScreen } from '../ui/FormScreen';
import { Notice } from '../ui/Notice';
import { Stepper } from '../ui/Stepper';
import { TextField } from '../ui/TextField';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { PostWindowFields } from './PostWindowFields';

/** `savePost(fields)` resolves when the post is saved. A `refusalReason` disables saving. */
export function PostForm({ title, submitLabel, post, refusalReason, savePost }) {
  const router = useRouter();
  const { convention } = useConvention();
  const isPaused = usePostingPaused();
  const { requestPermission } = usePushPermission();
  const now = useNow();
  const { control, handleSubmit, setError } = useForm({
    resolver: createFormResolver(postFieldsSchema),
    defaultValues: {
      gameTitle: post.gameTitle ?? '',
      fromAt: post.fromAt,
      toAt: post.toAt,
      playersWanted: post.playersWanted,
      note: post.note ?? '',
    },
  });
  const { errors, isDirty } = useFormState({ control });
  const discardGuard = useDiscardGuard(isDirty);
  const saving = useMutation({ mutationFn: savePost });
  const blockingReason = isPaused ? 'posting-paused' : refusalReason;
  const isSaving = saving.isPending || saving.isSuccess;
  const errorMessage = saving.error && getErrorMessage(saving.error);

  function handleSaved() {
    discardGuard.allowRemoval();
    router.back();
    requestPermission();
  }

  function submitFields(fields) {
    if (fields.toAt <= now) setError('toAt', { message: getRefusalMessage('post-window-passed') });
    else saving.mutate(fields, { onSuccess: handleSaved });
  }

  return (
    <FormScreen
      title={title}
      subtitle={convention.name}
      discardGuard={discardGuard}
      footer={
        <>
          {/* On a small phone the invalid field is off screen. */}
          <Notice message={errors.toAt ? 'Check the “Until” time.' : errorMessage} />
          <Button
            label={submitLabel}
            pending={isSaving}
            disabledReason={blockingReason && !isSaving ? getRefusalMessage(blockingReason) : null}
            onPress={handleSubmit(submitFields)}
          />
        </>
      }
    >
      <FormField
        as={TextField}
        control={control}
        name="gameTitle"
        label="Game (optional)"
        placeholder="Any game"
        autoCapitalize="words"
        maxLength={LIMITS.nameLength}
      />
      <PostWindowFields control={control} />
      <FormField
        as={Stepper}
        control={control}
        name="playersWanted"
        label="Players wanted"
        {...LIMITS.playersWanted}
      />
      <FormField
        as={TextField}
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Do you have the box? Can you teach?"
        multiline
        maxLength={LIMITS.noteLength}
      />
    </FormScreen>
  );
}
