import { useState } from 'react';
import { getConventionQuery } from '../../firebase/coreQueries';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMemberCount } from '../../hooks/useMemberSearch';
import { useTheme } from '../../hooks/useTheme';
import { MemberPickerSheet } from '../members/MemberPickerSheet';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { FieldButton } from '../ui/FieldButton';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { SkeletonList } from '../ui/Skeleton';

const QUESTION = 'Who takes over?';

/** Offers the choice of a successor when `membership` is its convention's only organizer. */
export function SuccessorCard({ membership: { conventionId, userId }, successor, onSelect }) {
  const { tw } = useTheme();
  const conventionQuery = useLiveQuery(getConventionQuery(conventionId));
  const memberCount = useMemberCount(conventionId);
  const [isPicking, setIsPicking] = useState(false);
  const convention = conventionQuery.data;

  function handleSelect(selectedMembership) {
    setIsPicking(false);
    onSelect(selectedMembership);
  }

  if (!convention) {
    return <QueryState query={conventionQuery} inline skeleton={<SkeletonList rowCount={1} />} />;
  }
  if (convention.organizerIds.length > 1) return null;
  if (memberCount === 1) {
    return (
      <Notice
        tone="warning"
        title={`${convention.name} will be deleted too`}
        message="You’re its only member."
      />
    );
  }

  return (
    <Card style={tw`gap-3`}>
      <AppText variant="bodyStrong">You’re the only organizer of {convention.name}</AppText>
      <Field
        label={QUESTION}
        hint={!successor && 'If you don’t choose, the member who joined first becomes organizer.'}
      >
        <FieldButton
          label={QUESTION}
          valueText={successor?.displayName}
          placeholder="Choose a member"
          icon="chevron-down"
          onPress={() => setIsPicking(true)}
        />
      </Field>
      <MemberPickerSheet
        visible={isPicking}
        title={QUESTION}
        subtitle={convention.name}
        conventionId={conventionId}
        excludedUserIds={[userId]}
        onSelect={handleSelect}
        onClose={() => setIsPicking(false)}
      />
    </Card>
  );
}
