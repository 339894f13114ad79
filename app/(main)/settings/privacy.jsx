import { PolicyScreen } from '../../../components/settings/PolicyScreen';
import { PRIVACY_SUMMARY } from '../../../domain/policies';

export default function PrivacyScreen() {
  return (
    <PolicyScreen
      title="Privacy summary"
      subtitle="What we keep with your account"
      sections={PRIVACY_SUMMARY}
    />
  );
}
