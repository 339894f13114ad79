import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../App';
import { PROJECT_ID } from './environment';
import { BACK_END_HOST, createDevServices } from './phone/devServices';
import { LoginSwitcher } from './phone/LoginSwitcher';
import { signInAsUser } from './phone/signInAsUser';
import { simulateFontScale } from './screenshots/simulateFontScale';
import { getPushGatewayUrl } from './standIns/pushConfig';

function startDevApp() {
  const services = createDevServices(PROJECT_ID, {
    gatewayUrl: getPushGatewayUrl(BACK_END_HOST),
    permissionStatus: 'granted',
  });
  registerRootComponent(() => (
    <>
      <App services={services} />
      <LoginSwitcher auth={services.auth} />
    </>
  ));
}

async function startScreenshotApp({ projectId, userId, pushOptions }) {
  const services = createDevServices(projectId, pushOptions);
  // A scene's steps reach the fake PushService through this.
  globalThis.services = services;
  globalThis.setFontScale = simulateFontScale();
  if (userId) await signInAsUser(services.auth, userId);
  registerRootComponent(() => <App services={services} />);
}

// `npm run screenshots` defines `screenshotScene` before the bundle loads.
if (globalThis.screenshotScene) startScreenshotApp(globalThis.screenshotScene);
else startDevApp();
