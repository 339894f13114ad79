import { useConvention } from '../../context/ConventionContext';
import { findOverlappingEntries } from '../../domain/schedule';
import { getNoSignupReason } from '../../domain/tableForm';
import { useNow } from '../../hooks/useNow';
import { useSchedule } from '../../hooks/useSchedule';
import { OverlapNotice } from '../tableDetail/OverlapNotice';
import { Notice } from '../ui/Notice';

const NO_SIGNUP_CAUSES = {
  'signup-closed': 'Sign-up for this convention has closed.',
  'signup-not-open': 'Sign-up opens only after this game starts.',
  'table-started': 'Sign-up closes when a game starts.',
};

/** Warns about the form's time. `table` holds the form's values and, when editing, the `id`. */
export function TimeNotices({ table, hasNewStart, isHost }) {
  const { convention } = useConvention();
  const { entries } = useSchedule();
  const noSignupReason = getNoSignupReason(convention, table.startAt, useNow());
  return (
    <>
      {hasNewStart && noSignupReason && (
        <Notice
          tone="warning"
          title="Nobody will be able to sign up"
          message={`${NO_SIGNUP_CAUSES[noSignupReason]} You can still seat walk-ins.`}
        />
      )}
      {isHost && <OverlapNotice entries={findOverlappingEntries(entries, table)} />}
    </>
  );
}
