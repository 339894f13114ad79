import { useRouter } from 'expo-router';
import { useForm, useFormState } from 'react-hook-form';
import { useConvention } from '../../context/ConventionContext';
import { LIMITS } from '../../domain/limits';
import { messageFieldsSchema } from '../../domain/schemas/chat';
import { useCallable } from '../../hooks/useCallable';
import { useClientId } from '../../hooks/useClientId';
import { createFormResolver } from '../../utils/formResolver';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { FormScreen } from '../ui/FormScreen';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { PinnedAnnouncement } from './PinnedAnnouncement';

export function AnnouncementForm() {
  const router = useRouter();
  const { convention } = useConvention();
  const messageId = useClientId();
  const creation = useCallable('createAnnouncement');
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(messageFieldsSchema),
    defaultValues: { text: '' },
  });
  const { isDirty } = useFormState({ control });
  const discardGuard = useDiscardGuard(isDirty);
  const pinHint = convention.pinnedMessageId
    ? 'It replaces the pinned announcement.'
    : 'It’s pinned in the chat.';

  function handleSent() {
    discardGuard.allowRemoval();
    router.dismissTo(`/conventions/${convention.id}/chat`);
  }

  function sendAnnouncement({ text }) {
    creation.mutate({ messageId, conventionId: convention.id, text }, { onSuccess: handleSent });
  }

  return (
    <FormScreen
      title="Announcement"
      subtitle={convention.name}
      discardGuard={discardGuard}
      footer={
        <>
          <Notice message={creation.errorMessage} />
          <Button
            label="Send to everyone"
            icon="megaphone"
            pending={creation.isPending}
            onPress={handleSubmit(sendAnnouncement)}
          />
        </>
      }
    >
      <FormField
        as={TextField}
        control={control}
        name="text"
        label="Message"
        placeholder="Doors open at 9 tomorrow."
        hint={`Every member gets a notification. ${pinHint}`}
        multiline
        maxLength={LIMITS.messageLength}
      />
      <PinnedAnnouncement />
    </FormScreen>
  );
}
