import { PolicyScreen } from '../components/settings/PolicyScreen';
import { COMMUNITY_RULES } from '../domain/policies';

export default function CommunityRulesScreen() {
  return (
    <PolicyScreen
      title="Community rules"
      subtitle="For every table and chat"
      sections={COMMUNITY_RULES}
    />
  );
}
