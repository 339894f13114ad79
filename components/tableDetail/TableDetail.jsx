import { useConvention } from '../../context/ConventionContext';
import { canManageTable } from '../../domain/tableAccess';
import { isTableActive } from '../../domain/tableState';
import { useNow } from '../../hooks/useNow';
import { MaskedText } from '../moderation/MaskedText';
import { useShareTable } from '../sharing/useShareTable';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { CoverBackdrop } from './CoverBackdrop';
import { GameSection } from './GameSection';
import { ManageSection } from './ManageSection';
import { PlayerSections } from './PlayerSections';
import { RemovedPlayers } from './RemovedPlayers';
import { TableAction } from './TableAction';
import { TableDetailLayout } from './TableDetailLayout';
import { TableFacts } from './TableFacts';
import { TableHero } from './TableHero';
import { TableSheets } from './TableSheets';
import { useSheetSequence } from './useSheetSequence';
import { useTableNavigation } from './useTableNavigation';

export function TableDetail({ table }) {
  const { membership } = useConvention();
  const shareTable = useShareTable();
  const sheets = useSheetSequence();
  const { openThread } = useTableNavigation(table.id);
  const isActive = isTableActive(table, useNow());

  const isHost = table.hostId === membership.userId;
  const canManagePlayers = isActive && canManageTable(membership, table);

  return (
    <>
      <TableDetailLayout
        title={table.gameTitle}
        actions={
          <IconButton icon="share-outline" label="Share table" onPress={() => shareTable(table)} />
        }
        backdrop={<CoverBackdrop table={table} />}
        hero={<TableHero table={table} />}
        footer={<TableAction table={table} isHost={isHost} />}
      >
        <TableFacts table={table} />
        {table.note && (
          <Card>
            <MaskedText selectable text={`“${table.note}”`} authorId={table.hostId} />
          </Card>
        )}
        <PlayerSections
          table={table}
          canManagePlayers={canManagePlayers}
          onSelectPlayer={(player) => sheets.openSheet('player', { player })}
        />
        {canManagePlayers && <RemovedPlayers table={table} />}
        <Card padded={false}>
          <ListRow
            icon="chatbubbles-outline"
            title="Table thread"
            subtitle={isHost ? 'Message your players' : 'Questions and updates'}
            onPress={openThread}
          />
        </Card>
        {canManagePlayers && (
          <ManageSection table={table} isHost={isHost} openSheet={sheets.openSheet} />
        )}
        {table.gameBggId && <GameSection bggId={table.gameBggId} />}
        {!canManageTable(membership, table) && (
          <Button
            variant="dangerText"
            icon="flag-outline"
            label="Report this table"
            onPress={() => sheets.openSheet('report')}
          />
        )}
      </TableDetailLayout>
      <TableSheets table={table} canManagePlayers={canManagePlayers} sheets={sheets} />
    </>
  );
}
