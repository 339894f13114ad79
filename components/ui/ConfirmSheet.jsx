import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Notice } from './Notice';

/** The sheet cannot be closed while `pending`, so that `error` is always seen. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  destructive = false,
  pending = false,
  disabled = false,
  disabledReason,
  error,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  function handleClose() {
    if (!pending) onClose();
  }

  return (
    <BottomSheet
      onClose={handleClose}
      footer={
        <>
          <Notice message={error} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            pending={pending}
            disabled={disabled}
            disabledReason={disabledReason}
            onPress={() => onConfirm()}
          />
          <Button
            label={cancelLabel}
            variant="secondary"
            disabled={pending}
            onPress={handleClose}
          />
        </>
      }
      {...sheetProps}
    >
      {Boolean(message) && <AppText tone="muted">{message}</AppText>}
      {children}
    </BottomSheet>
  );
}
