import { useRouter } from 'expo-router';
import capitalize from 'lodash/capitalize';
import countBy from 'lodash/countBy';
import { useState } from 'react';
import { View } from 'react-native';
import { REPORT_CATEGORY_LABELS } from '../../constants/reportCategories';
import { useConvention } from '../../context/ConventionContext';
import { useAuthorName } from '../../hooks/useAuthorName';
import { useCallable } from '../../hooks/useCallable';
import { useTheme } from '../../hooks/useTheme';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { RemovalSheet } from './RemovalSheet';

const REMOVE_LABELS = { message: 'Delete message', post: 'Close post', member: 'Remove member' };

function ReportedContent({ target, isMember }) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-0.5 rounded-cover bg-subtle p-3`}>
      {Boolean(target?.title) && <AppText variant="bodyStrong">{target.title}</AppText>}
      {Boolean(target?.text) && <AppText>{target.text}</AppText>}
      {!target && (
        <AppText tone="muted">
          {isMember ? 'They’re no longer in this convention.' : 'Members can no longer see this.'}
        </AppText>
      )}
    </View>
  );
}

function ReportReasons({ reports }) {
  const { tw } = useTheme();
  const notes = [...new Set(reports.map(({ note }) => note))].filter(Boolean);
  return (
    <>
      <View style={tw`flex-row flex-wrap gap-1.5`}>
        {Object.entries(countBy(reports, 'category')).map(([category, reportCount]) => (
          <Badge
            key={category}
            tone="warning"
            icon="flag"
            label={`${REPORT_CATEGORY_LABELS[category]} · ${reportCount}`}
          />
        ))}
      </View>
      {notes.map((note) => (
        <AppText key={note} variant="caption" tone="muted">
          “{note}”
        </AppText>
      ))}
    </>
  );
}

export function ReportCard({ reportGroup, onDismissed }) {
  const { targetKind, targetId, target, reports, createdAt } = reportGroup;
  const { tw } = useTheme();
  const router = useRouter();
  const conventionId = useConvention().convention.id;
  const { formatDateTime } = useTimeFormatter();
  const authorName = useAuthorName(target?.authorId);
  const dismissal = useCallable('dismissReports');
  const [isConfirming, setIsConfirming] = useState(false);
  const isTable = targetKind === 'table';
  const isMember = targetKind === 'member';

  function dismissReports() {
    dismissal.mutate({ conventionId, targetId }, { onSuccess: () => onDismissed() });
  }

  return (
    <Card style={tw`gap-2.5`}>
      <View>
        <AppText accessibilityRole="header" variant="heading">
          {capitalize(targetKind)}
          {target?.authorId && !isMember ? ` by ${authorName}` : ''}
        </AppText>
        <AppText variant="caption" tone="muted">
          Reported {formatDateTime(createdAt)}
        </AppText>
      </View>
      <ReportedContent target={target} isMember={isMember} />
      <ReportReasons reports={reports} />
      <Notice message={dismissal.errorMessage} />
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          label="Dismiss"
          variant="secondary"
          compact
          pending={dismissal.isPending}
          onPress={dismissReports}
          style={tw`grow`}
        />
        {target && isTable && (
          <Button
            label="View table"
            compact
            onPress={() => router.push(`/conventions/${conventionId}/table/${targetId}`)}
            style={tw`grow`}
          />
        )}
        {target && !isTable && (
          <Button
            label={REMOVE_LABELS[targetKind]}
            variant="danger"
            compact
            onPress={() => setIsConfirming(true)}
            style={tw`grow`}
          />
        )}
      </View>
      {!isTable && (
        <RemovalSheet
          visible={isConfirming}
          onClose={() => setIsConfirming(false)}
          onRemoved={dismissReports}
          targetKind={targetKind}
          targetId={targetId}
          subtitle={target?.title}
        />
      )}
    </Card>
  );
}
