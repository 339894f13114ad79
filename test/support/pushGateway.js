import { LOOPBACK_HOST } from '../../dev/environment.js';
import { getPushGatewayUrl, PUSH_STAND_IN_CONFIG } from '../../dev/standIns/pushConfig.js';
import { startPushServer } from '../../dev/standIns/pushServer.js';
import { createPushService } from '../../functions/notifications/pushService.js';
import { backEnd } from './server.js';

/** The stand-in gateway of the current test. `backEnd` sends to it through the real PushService. */
export const gateway = {
  config: null,
  requests: [],
  errorsByToken: new Map(),

  /** Returns the pushes that `device` has received, each `{ id, title, body, data }`. */
  async listPushes(device) {
    const response = await fetch(`${gateway.config.url}/deliveries/${device.token}`);
    return response.json();
  },

  async listTitles(device) {
    return (await gateway.listPushes(device)).map(({ title }) => title);
  },
};

let server;

beforeEach(async () => {
  gateway.requests = [];
  gateway.errorsByToken = new Map();
  server = await startPushServer({
    port: 0,
    onEntries: (entries) => gateway.requests.push(entries),
    getDeliveryError: (token) => gateway.errorsByToken.get(token),
  });
  const url = getPushGatewayUrl(LOOPBACK_HOST, server.address().port);
  gateway.config = { ...PUSH_STAND_IN_CONFIG, url };
  backEnd.dependencies.pushService = createPushService({
    firestore: backEnd.firestore,
    getGatewayConfig: () => gateway.config,
  });
});

afterEach(() => server.close());

/** Registers a new device for `user` and returns its registration data. */
export async function registerDevice(user, fields) {
  const device = {
    token: backEnd.createId(),
    platform: 'ios',
    uses24HourClock: true,
    timezone: 'Europe/Helsinki',
    ...fields,
  };
  await user.callFunction('registerDevice', device);
  return device;
}
