import { useState } from 'react';
import { useConvention } from '../../context/ConventionContext';
import { useSession } from '../../context/SessionContext';
import { useAuthorName } from '../../hooks/useAuthorName';
import { ActionSheet } from '../ui/ActionSheet';
import { BlockSheet } from './BlockSheet';
import { RemovalSheet } from './RemovalSheet';
import { ReportSheet } from './ReportSheet';

const REMOVE_ACTIONS = {
  message: { label: 'Delete', icon: 'trash-outline' },
  post: { label: 'Close post', icon: 'close-circle-outline' },
};

/**
 * The menu of `target`, a message or a post: `actions`, then report, block and remove as far as
 * the user may. It stays mounted while hidden, because an action opens the next sheet.
 */
export function ContentMenu({ targetKind, target, actions, ...sheetProps }) {
  const { userId } = useSession();
  const { isOrganizer } = useConvention();
  const authorName = useAuthorName(target.userId);
  const [openSheet, setOpenSheet] = useState(null);
  const isOwn = target.userId === userId;
  const hasOtherAuthor = !isOwn && target.userId !== null;
  const sheetTarget = { targetKind, targetId: target.id };

  function getSheetProps(name) {
    return { visible: openSheet === name, onClose: () => setOpenSheet(null) };
  }

  const moderationActions = [
    !isOwn && {
      label: `Report ${targetKind}`,
      icon: 'flag-outline',
      onPress: () => setOpenSheet('report'),
    },
    hasOtherAuthor && {
      label: `Report ${authorName}`,
      icon: 'person-outline',
      onPress: () => setOpenSheet('report-author'),
    },
    hasOtherAuthor && {
      label: `Block ${authorName}`,
      icon: 'ban-outline',
      onPress: () => setOpenSheet('block'),
    },
    (isOwn || isOrganizer) && {
      ...REMOVE_ACTIONS[targetKind],
      destructive: true,
      onPress: () => setOpenSheet('remove'),
    },
  ];

  return (
    <>
      <ActionSheet
        actions={target.outboxItem ? actions : [...actions, ...moderationActions]}
        {...sheetProps}
      />
      <ReportSheet {...sheetTarget} {...getSheetProps('report')} />
      <ReportSheet
        targetKind="member"
        targetId={target.userId}
        {...getSheetProps('report-author')}
      />
      <BlockSheet userId={target.userId} {...getSheetProps('block')} />
      <RemovalSheet {...sheetTarget} {...getSheetProps('remove')} />
    </>
  );
}
