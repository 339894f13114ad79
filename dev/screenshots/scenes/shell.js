export default [
  { name: 'unknown-link', path: '/no/such/screen' },
  { name: 'startup-loading', path: '/', loading: ['users'] },
  { name: 'startup-error', path: '/', failing: ['users'] },
  {
    name: 'not-member',
    login: 'noConventions',
    path: ({ conventionPath }) => `${conventionPath}/tables`,
  },
  {
    name: 'recovery',
    path: ({ conventionPath }) => `${conventionPath}/tables`,
    editRecords(records) {
      records.conventions[0].name = { text: 'React cannot render an object' };
    },
    hasRenderError: true,
  },
];
