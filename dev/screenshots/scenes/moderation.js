const REPORTS_SCENE = {
  login: 'organizer',
  path: ({ conventionPath }) => `${conventionPath}/admin/reports`,
};

export default [
  { name: 'reports' },
  { name: 'reports-long-text', data: 'longText' },
  { name: 'reports-empty', data: 'empty' },
  { name: 'reports-loading', loading: ['listReports'] },
  { name: 'reports-not-downloaded', loading: ['listReports'], isOffline: true },
  { name: 'reports-error', failing: ['listReports'] },
].map((scene) => ({ ...REPORTS_SCENE, ...scene }));
