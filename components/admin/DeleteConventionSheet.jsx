import { useState } from 'react';
import { useConvention } from '../../context/ConventionContext';
import { isConventionName } from '../../domain/conventionName';
import { useConventionExit } from '../../hooks/useConventionExit';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { TextField } from '../ui/TextField';

export function DeleteConventionSheet({ visible, onClose }) {
  const { convention } = useConvention();
  const call = useConventionExit('deleteConvention');
  const [name, setName] = useState('');

  function handleClosed() {
    setName('');
    call.reset();
  }

  return (
    <ConfirmSheet
      visible={visible}
      title="Delete this convention?"
      message="Its tables, sign-ups, messages and posts are deleted for everyone. This can’t be undone."
      confirmLabel="Delete for everyone"
      destructive
      disabled={!isConventionName(convention, name)}
      pending={call.isPending}
      error={call.errorMessage}
      onConfirm={() => call.exitConvention({ name })}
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
