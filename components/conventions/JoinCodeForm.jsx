import { useForm } from 'react-hook-form';
import { parseJoinCodeInput } from '../../domain/joinCode';
import { joinConventionSchema } from '../../domain/schemas/convention';
import { useCallable } from '../../hooks/useCallable';
import { useTheme } from '../../hooks/useTheme';
import { createFormResolver } from '../../utils/formResolver';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FormField } from '../ui/FormField';
import { Notice } from '../ui/Notice';
import { JoinCodeField } from './JoinCodeField';

const resolveForm = createFormResolver(joinConventionSchema);

/** Joins the convention whose code is entered, then calls `onJoined(conventionId)`. */
export function JoinCodeForm({ initialJoinCode = '', onJoined, style }) {
  const { tw } = useTheme();
  const joinConvention = useCallable('joinConvention');
  const isCodeUnknown = joinConvention.error?.reason === 'join-code-unknown';
  const { control, handleSubmit, reset } = useForm({
    resolver: resolveForm,
    defaultValues: { joinCode: parseJoinCodeInput(initialJoinCode, '') },
  });

  function handleJoined({ conventionId }) {
    reset({ joinCode: '' });
    onJoined?.(conventionId);
  }

  const handleJoin = handleSubmit((values) =>
    joinConvention.mutate(values, { onSuccess: handleJoined }),
  );

  return (
    <Card style={[tw`gap-3 self-stretch`, style]}>
      <FormField
        as={JoinCodeField}
        control={control}
        name="joinCode"
        label="Join code"
        error={isCodeUnknown ? joinConvention.errorMessage : undefined}
        editable={!joinConvention.isPending}
        returnKeyType="join"
        onChange={joinConvention.reset}
        onSubmitEditing={handleJoin}
      />
      {!isCodeUnknown && <Notice message={joinConvention.errorMessage} />}
      <Button label="Join" pending={joinConvention.isPending} onPress={handleJoin} />
    </Card>
  );
}
