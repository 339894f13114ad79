import { PostingPauseSwitch } from '../../../../../components/moderation/PostingPauseSwitch';
import { ReportList } from '../../../../../components/moderation/ReportList';
import { Screen } from '../../../../../components/ui/Screen';
import { useConvention } from '../../../../../context/ConventionContext';

export default function ReportsScreen() {
  const { convention } = useConvention();
  return (
    <Screen scroll title="Reports" subtitle={convention.name}>
      <PostingPauseSwitch />
      <ReportList />
    </Screen>
  );
}
