import { useLocalSearchParams } from 'expo-router';
import { JoinScreen } from '../../../components/sharing/JoinScreen';

export default function JoinRoute() {
  const { joinCode } = useLocalSearchParams();
  return <JoinScreen key={joinCode} joinCode={joinCode} />;
}
