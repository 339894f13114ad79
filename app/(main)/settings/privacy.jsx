import { PolicyScreen } from '../../../components/settings/PolicyScreen';
import { PRIVACY_SUMMARY } from '../../../domain/policies';

export default function PrivacyScreen() {
  return (
    <PolicyScreen
      title="Privacy summary"
      subtitle="What we keep, and why"
      sections={PRIVACY_SUMMARY}
    />
  );
}
