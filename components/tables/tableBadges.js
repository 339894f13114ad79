import { getFreeSeatCount, getTableStatus } from '../../domain/tableState';
import { formatCount } from '../../domain/text';

/** Returns the Badge props for a schedule entry's `role` and reserve `position`. */
export function getRoleBadge(role, position) {
  if (role === 'host') return { label: 'Hosting', tone: 'info' };
  if (role === 'reserve') return { label: `Reserve #${position}`, tone: 'warning' };
  return { label: 'You’re in', tone: 'info', icon: 'checkmark' };
}

/** Returns the Badge props for `table`. `role` and `position` are the user's own, if any. */
export function getTableBadge({ table, now, role, position }) {
  const status = getTableStatus(table, now);
  if (status === 'cancelled') return { label: 'Cancelled', tone: 'danger' };
  if (status === 'finished') return { label: 'Finished', tone: 'neutral' };
  if (role) return getRoleBadge(role, position);
  if (now >= table.startAt) return { label: 'In progress', tone: 'neutral' };
  if (status === 'full') return { label: 'Full', tone: 'warning' };
  return { label: `${formatCount(getFreeSeatCount(table), 'seat')} left`, tone: 'success' };
}
