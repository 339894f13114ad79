import { getErrorMessage, getRefusalMessage } from '../../constants/refusals';
import { useConvention } from '../../context/ConventionContext';
import { getFreeSeatCount, getSignupClosedReason } from '../../domain/tableState';
import { useConnection } from '../../hooks/useConnection';
import { useNow } from '../../hooks/useNow';
import { useSchedule } from '../../hooks/useSchedule';
import { useSeatRequest } from '../../hooks/useSeatRequest';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';
import { SeatStatus } from './SeatStatus';
import { SignUpSheet } from './SignUpSheet';

function useDisabledReason(table, entry) {
  const { convention, membership } = useConvention();
  const { formatDateTime } = useTimeFormatter();
  const { isOffline } = useConnection();
  const closedReason = getSignupClosedReason(convention, table, useNow());

  if (closedReason === 'signup-not-open') {
    return `Sign-up opens ${formatDateTime(convention.signupOpensAt)}.`;
  }
  if (closedReason) return getRefusalMessage(closedReason);
  if (table.removedUserIds.includes(membership.userId)) {
    return getRefusalMessage('removed-from-table');
  }
  if (isOffline) return entry ? 'Connect to leave.' : 'Connect to sign up.';
  return null;
}

function getActionLabel(table, entry) {
  if (entry) return entry.role === 'reserve' ? 'Leave reserve' : 'Leave';
  return getFreeSeatCount(table) === 0 ? 'Join reserve' : 'Sign up';
}

function describeLeaving(table, entry) {
  if (entry?.role === 'reserve') {
    return 'If you join again, you’ll start at the end of the reserve.';
  }
  return table.reserveCount > 0
    ? 'Your seat goes to the first player in reserve.'
    : 'Your seat will be free for someone else.';
}

/** Signs up for or leaves an active table. */
export function SeatAction({ table }) {
  const { entries, status: scheduleStatus, retry } = useSchedule();
  const entry = entries.find((scheduleEntry) => scheduleEntry.table.id === table.id);
  const request = useSeatRequest(table.id, entry);
  const disabledReason = useDisabledReason(table, entry);
  const { isOffline } = useConnection();
  // SeatStatus then shows the server's reply, which the outdated button would contradict.
  const isButtonOutdated = request.status === 'accepted' && isOffline;
  const loadingReason = scheduleStatus === 'loading' ? 'Checking your schedule…' : null;
  const isConfirming = request.status === 'confirming';
  // The connection or the sign-up window can close while a sheet is open.
  const sheetDisabledReason = request.isSending ? null : disabledReason;

  if (scheduleStatus === 'error') {
    const action = { label: 'Try again', onPress: () => retry() };
    return <Notice message="Couldn’t check whether you’re signed up." action={action} />;
  }
  return (
    <>
      <SeatStatus entry={entry} request={request} />
      {!isButtonOutdated && (
        <Button
          label={getActionLabel(table, entry)}
          variant={entry ? 'secondary' : 'primary'}
          pending={request.status === 'accepted' && !disabledReason}
          disabledReason={disabledReason ?? loadingReason}
          onPress={request.openConfirmation}
        />
      )}
      <SignUpSheet
        table={table}
        request={request}
        disabledReason={sheetDisabledReason}
        visible={isConfirming && !entry}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming && Boolean(entry)}
        title={`Leave ${table.gameTitle}?`}
        message={describeLeaving(table, entry)}
        confirmLabel={entry?.role === 'reserve' ? 'Leave the reserve' : 'Give up my seat'}
        cancelLabel="Stay"
        pending={request.isSending}
        disabledReason={sheetDisabledReason}
        error={request.error && getErrorMessage(request.error)}
        onConfirm={request.leaveTable}
        onClose={request.closeConfirmation}
      />
    </>
  );
}
