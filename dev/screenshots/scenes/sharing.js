import { pressButton, pressButtons } from '../steps.js';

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

/**
 * Opens the viewfinder on Chromium's test pattern. Without a BarcodeDetector of its own, the page
 * would download a decoder. This one reports `codes`.
 */
function createViewfinderSteps(codes) {
  return async (page) => {
    await page.context().grantPermissions(['camera']);
    await page.evaluate((rawValues) => {
      globalThis.BarcodeDetector = class {
        async detect() {
          return rawValues.map((rawValue) => ({ rawValue, boundingBox: new DOMRect() }));
        }
      };
      document.dispatchEvent(new Event('visibilitychange'));
    }, codes);
  };
}

async function failCameraStart(page) {
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('camera is in use'));
  });
  await createCameraSteps('granted', 'The camera didn’t start')(page);
}

async function failPosterPrint(page) {
  await page.evaluate(() => {
    globalThis.print = () => {
      throw new Error('no printer is available');
    };
  });
  await pressButton(page, 'Print poster');
}

export default [
  { name: 'invite', path: getInvitePath, login: 'organizer' },
  { name: 'invite-long-text', path: getInvitePath, data: 'longText' },
  {
    name: 'invite-offline',
    path: getInvitePath,
    isOffline: true,
    steps: pressButtons('Copy code'),
  },
  { name: 'join', path: '/join/K7P2QX', login: 'noConventions' },
  {
    name: 'join-old-code',
    path: '/join/K7P2QX',
    login: 'noConventions',
    refusals: { joinConvention: { reason: 'join-code-unknown' } },
    steps: pressButtons('Join'),
  },
  {
    name: 'join-offline',
    path: '/join/K7P2QX',
    login: 'noConventions',
    isOffline: true,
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
  { name: 'scan-viewfinder', path: '/scan', steps: createViewfinderSteps([]) },
  { name: 'scan-unknown-code', path: '/scan', steps: createViewfinderSteps(['Café menu']) },
  { name: 'scan-camera-error', path: '/scan', steps: failCameraStart },
  { name: 'print', path: getPrintPath, login: 'organizer' },
  { name: 'print-poster-error', path: getPrintPath, login: 'organizer', steps: failPosterPrint },
  {
    name: 'print-no-tables',
    path: getPrintPath,
    login: 'organizer',
    results: { getRoomSheets: { sheets: [] } },
    steps: pressButtons('Print room sheets'),
  },
  {
    name: 'print-loading',
    path: getPrintPath,
    login: 'organizer',
    loading: ['getRoomSheets'],
    steps: pressButtons('Print room sheets'),
  },
  {
    name: 'print-refused',
    path: getPrintPath,
    login: 'organizer',
    refusals: { getRoomSheets: { reason: 'print-table-limit' } },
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
