import { useLocalSearchParams } from 'expo-router';
import { TableDetailScreen } from '../../../../../../components/tableDetail/TableDetailScreen';

export default function TableDetailRoute() {
  const { tableId } = useLocalSearchParams();
  return <TableDetailScreen tableId={tableId} />;
}
