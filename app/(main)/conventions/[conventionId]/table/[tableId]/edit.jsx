import { useLocalSearchParams } from 'expo-router';
import { EditTableScreen } from '../../../../../../components/tableForm/EditTableScreen';

export default function EditTableRoute() {
  const { tableId } = useLocalSearchParams();
  return <EditTableScreen tableId={tableId} />;
}
