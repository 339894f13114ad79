import pick from 'lodash/pick';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useCallable } from '../../hooks/useCallable';
import { useMemberRefresh } from '../../hooks/useMemberSearch';
import { ActionSheet } from '../ui/ActionSheet';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { listMemberChanges } from './memberChanges';

/** Offers the changes to `member` while it is not null, then asks to confirm the chosen one. */
export function MemberActionSheets({ member, onClose }) {
  const { userId } = useSession();
  const refreshMembers = useMemberRefresh();
  const [selection, setSelection] = useState(null);
  const { change, displayName, request } = selection ?? {};
  const call = useCallable(change?.callableName);

  const actions = (member ? listMemberChanges(member, userId) : []).map((memberChange) => ({
    ...memberChange,
    onPress: () =>
      setSelection({
        change: memberChange,
        displayName: member.displayName,
        request: { ...pick(member, 'conventionId', 'userId'), ...memberChange.fields },
      }),
  }));

  function handleChanged() {
    AccessibilityInfo.announceForAccessibility(`${displayName} ${change?.outcome}`);
    setSelection(null);
  }

  function handleConfirm() {
    call.mutate(request, { onSuccess: handleChanged, onSettled: refreshMembers });
  }

  return (
    <>
      <ActionSheet
        visible={member !== null}
        title={member?.displayName}
        actions={actions}
        onClose={onClose}
      />
      <ConfirmSheet
        visible={selection !== null}
        title={change?.title}
        subtitle={displayName}
        message={change?.message}
        confirmLabel={change?.label}
        destructive={change?.destructive}
        pending={call.isPending}
        error={call.errorMessage}
        onConfirm={handleConfirm}
        onClose={() => setSelection(null)}
        onClosed={call.reset}
      />
    </>
  );
}
