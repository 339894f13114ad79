import { pressButtons } from '../steps.js';

const REPORTS_SCENE = {
  login: 'organizer',
  path: ({ conventionPath }) => `${conventionPath}/admin/reports`,
};

function reportOtherTargets({ reports }, { getUserId, getPostId, getMessageId }) {
  Object.assign(reports[0], { targetKind: 'post', targetId: getPostId('answered'), note: null });
  Object.assign(reports[1], { targetKind: 'message', targetId: getMessageId('deleted') });
  Object.assign(reports[2], {
    targetKind: 'member',
    targetId: getUserId('finn'),
    category: 'harassment',
    note: 'Shouted at a new player during Catan.',
  });
}

export default [
  { name: 'reports' },
  { name: 'reports-other-targets', editRecords: reportOtherTargets },
  {
    name: 'reports-remove-member',
    editRecords: reportOtherTargets,
    steps: pressButtons('Remove member'),
  },
  { name: 'reports-long-text', data: 'longText' },
  { name: 'reports-empty', data: 'empty' },
  { name: 'reports-loading', loading: ['listReports'] },
  { name: 'reports-not-downloaded', loading: ['listReports'], isOffline: true },
  { name: 'reports-error', failing: ['listReports'] },
].map((scene) => ({ ...REPORTS_SCENE, ...scene }));
