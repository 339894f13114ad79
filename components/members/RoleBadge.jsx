import { Badge } from '../ui/Badge';

export function RoleBadge({ role }) {
  return role === 'organizer' ? (
    <Badge label="Organizer" tone="info" />
  ) : (
    <Badge label="Attendee" />
  );
}
