import { useLocalSearchParams } from 'expo-router';
import { NewTableScreen } from '../../../../../components/tableForm/NewTableScreen';

export default function NewTableRoute() {
  const { copyTableId, postId, day } = useLocalSearchParams();
  return <NewTableScreen copyTableId={copyTableId} postId={postId} day={day} />;
}
