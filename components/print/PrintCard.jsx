import { useTheme } from '../../hooks/useTheme';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function PrintCard({ icon, title, description, children }) {
  const { tw } = useTheme();
  return (
    <Card style={tw`gap-3`}>
      <ListRow icon={icon} title={title} subtitle={description} style={tw`min-h-0 px-0 py-0`} />
      {children}
    </Card>
  );
}
