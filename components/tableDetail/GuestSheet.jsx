import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { LIMITS } from '../../domain/limits';
import { guestNameSchema } from '../../domain/schemas/table';
import { useCallable } from '../../hooks/useCallable';
import { useClientId } from '../../hooks/useClientId';
import { createFormResolver } from '../../utils/formResolver';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { FormField } from '../ui/FormField';
import { TextField } from '../ui/TextField';

const resolver = createFormResolver(z.object({ guestName: guestNameSchema }));

function GuestFormSheet({ tableId, onClose, ...sheetProps }) {
  const guestId = useClientId();
  const seatWalkIn = useCallable('seatWalkIn');
  const { control, handleSubmit } = useForm({ defaultValues: { guestName: '' }, resolver });
  const submitGuest = handleSubmit(({ guestName }) =>
    seatWalkIn.mutate({ tableId, guestId, guestName }, { onSuccess: onClose }),
  );

  return (
    <ConfirmSheet
      title="Seat a guest"
      confirmLabel="Seat this guest"
      pending={seatWalkIn.isPending}
      error={seatWalkIn.errorMessage}
      onConfirm={submitGuest}
      onClose={onClose}
      {...sheetProps}
    >
      <FormField
        as={TextField}
        control={control}
        name="guestName"
        label="Guest’s name"
        hint="Everyone at the convention can see it."
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        maxLength={LIMITS.displayNameLength.max}
        onSubmitEditing={submitGuest}
      />
    </ConfirmSheet>
  );
}

/** Each opening mounts a new form, so that every guest gets a `guestId` of their own. */
export function GuestSheet({ onClosed, ...props }) {
  const [closeCount, setCloseCount] = useState(0);

  function handleClosed() {
    setCloseCount(closeCount + 1);
    onClosed();
  }

  return <GuestFormSheet key={closeCount} onClosed={handleClosed} {...props} />;
}
