import { useRouter } from 'expo-router';
import noop from 'lodash/noop';
import { useState } from 'react';
import { useConvention } from '../../context/ConventionContext';
import { isConventionName } from '../../domain/conventionName';
import { useCallable } from '../../hooks/useCallable';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { TextField } from '../ui/TextField';

export function DeleteConventionSheet({ visible, onClose }) {
  const router = useRouter();
  const { convention } = useConvention();
  const deleteConvention = useCallable('deleteConvention');
  const [name, setName] = useState('');

  // The lost membership can unmount this sheet before the reply, which cancels `onSuccess`.
  function handleConfirm() {
    deleteConvention
      .mutateAsync({ conventionId: convention.id, name })
      .then(() => router.dismissTo('/conventions'), noop);
  }

  function handleClosed() {
    setName('');
    deleteConvention.reset();
  }

  return (
    <ConfirmSheet
      visible={visible}
      title="Delete this convention?"
      message="Its tables, sign-ups, messages and posts are deleted for everyone. This can’t be undone."
      confirmLabel="Delete for everyone"
      destructive
      disabled={!isConventionName(convention, name)}
      pending={deleteConvention.isPending}
      error={deleteConvention.errorMessage}
      onConfirm={handleConfirm}
      onClose={onClose}
      onClosed={handleClosed}
    >
      <TextField
        label="Convention name"
        hint={`Type “${convention.name}” to confirm.`}
        value={name}
        autoCorrect={false}
        onChange={setName}
      />
    </ConfirmSheet>
  );
}
