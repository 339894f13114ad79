import { pressButtons } from '../steps.js';

function getInvitePath({ conventionPath }) {
  return `${conventionPath}/invite`;
}

function getPrintPath({ conventionPath }) {
  return `${conventionPath}/admin/print`;
}

/** The screen reads the camera permission again when the page reports that it is visible. */
function createCameraSteps(permissionState, expectedTitle) {
  return async (page) => {
    await page.evaluate((state) => {
      navigator.permissions.query = async () => ({ state });
      document.dispatchEvent(new Event('visibilitychange'));
    }, permissionState);
    await page.getByText(expectedTitle).waitFor();
  };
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
  {
    name: 'scan-permission',
    path: '/scan',
    steps: createCameraSteps('prompt', 'Scan with your camera'),
  },
  {
    name: 'scan-denied',
    path: '/scan',
    steps: createCameraSteps('denied', 'Camera access is off'),
  },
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
