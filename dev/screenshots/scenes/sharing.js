import { pressButtons } from '../steps.js';

function getInvitePath({ conventionPath }) {
  return `${conventionPath}/invite`;
}

function getPrintPath({ conventionPath }) {
  return `${conventionPath}/admin/print`;
}

export default [
  { name: 'invite', path: getInvitePath, login: 'organizer' },
  { name: 'invite-long-text', path: getInvitePath, data: 'longText' },
  { name: 'join', path: '/join/K7P2QX', login: 'noConventions' },
  {
    name: 'join-old-code',
    path: '/join/K7P2QX',
    login: 'noConventions',
    refusals: { joinConvention: { reason: 'join-code-unknown' } },
    steps: pressButtons('Join'),
  },
  { name: 'scan-permission', path: '/scan' },
  { name: 'print', path: getPrintPath, login: 'organizer' },
  {
    name: 'print-no-tables',
    path: getPrintPath,
    login: 'organizer',
    results: { getRoomSheets: { sheets: [] } },
    steps: pressButtons('Print room sheets'),
  },
  {
    name: 'print-offline',
    path: getPrintPath,
    login: 'organizer',
    data: 'longText',
    isOffline: true,
  },
];
