import { formatCount } from '../../domain/text';
import { useReports } from '../../hooks/useReports';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { SkeletonList } from '../ui/Skeleton';
import { useChangeAnnouncement } from '../ui/useChangeAnnouncement';
import { ReportCard } from './ReportCard';

export function ReportList() {
  const reports = useReports();
  const groupCount = reports.data?.reportGroups.length;
  useChangeAnnouncement(
    groupCount,
    reports.data && `${formatCount(groupCount, 'report')} to review`,
  );

  if (groupCount === 0) {
    return (
      <EmptyState
        inline
        icon="shield-checkmark-outline"
        title="No reports"
        message="You’ll get a notification when someone reports a message, post, table or member."
      />
    );
  }
  return (
    <QueryState inline query={reports} skeleton={<SkeletonList rowCount={3} imageSize={0} />}>
      {reports.data?.reportGroups.map((reportGroup) => (
        <ReportCard
          key={reportGroup.targetId}
          reportGroup={reportGroup}
          onDismissed={reports.retry}
        />
      ))}
      {reports.data?.hasMore && (
        <Notice tone="neutral" message="More reports will appear as you deal with these." />
      )}
    </QueryState>
  );
}
