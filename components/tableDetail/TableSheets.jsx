import { usePlayerName } from '../../hooks/usePlayerName';
import { useTableSignups } from '../../hooks/useTableSignups';
import { BlockSheet } from '../moderation/BlockSheet';
import { ReportSheet } from '../moderation/ReportSheet';
import { CallableConfirmSheet } from '../ui/CallableConfirmSheet';
import { PlayerSheet } from './PlayerSheet';
import { TransferSheets } from './TransferSheets';
import { WalkInSheets } from './WalkInSheets';

const NO_PLAYER = { userId: null };

function describeRemoval(table, player) {
  return [
    player.userId
      ? 'They’ll be told, and can’t sign up here again unless you allow it.'
      : 'Guests aren’t notified, so tell them yourself.',
    player.kind === 'seated' &&
      table.reserveCount > 0 &&
      'The first player in reserve gets the seat.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Every sheet that table detail opens by name. `sheets` is the result of `useSheetSequence`. */
export function TableSheets({ table, canManagePlayers, sheets }) {
  const { signups } = useTableSignups(table.id);
  const { params, openSheet, getSheetProps } = sheets;
  const { player = NO_PLAYER } = params;
  const playerName = usePlayerName(player);

  return (
    <>
      <PlayerSheet
        table={table}
        signups={signups}
        player={player}
        canManagePlayers={canManagePlayers}
        openSheet={openSheet}
        {...getSheetProps('player')}
      />
      <CallableConfirmSheet
        destructive
        callableName="removePlayer"
        data={{ tableId: table.id, signupId: player.id }}
        title={`Remove ${playerName}?`}
        message={describeRemoval(table, player)}
        confirmLabel="Remove"
        {...getSheetProps('remove-player')}
      />
      <CallableConfirmSheet
        destructive
        callableName="cancelTable"
        data={{ tableId: table.id }}
        title={`Cancel ${table.gameTitle}?`}
        message="Everyone seated or in reserve will be told. This can’t be undone."
        confirmLabel="Cancel the table"
        cancelLabel="Keep it"
        {...getSheetProps('cancel')}
      />
      <WalkInSheets table={table} signups={signups} player={player} sheets={sheets} />
      <TransferSheets table={table} signups={signups} player={player} sheets={sheets} />
      <ReportSheet targetKind="table" targetId={table.id} {...getSheetProps('report')} />
      <ReportSheet
        targetKind="member"
        targetId={player.userId}
        {...getSheetProps('report-player')}
      />
      <BlockSheet userId={player.userId} {...getSheetProps('block-player')} />
    </>
  );
}
