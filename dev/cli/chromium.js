import { chromium } from 'playwright-core';
import { findExecutable } from './prerequisites.js';

export async function launchChromium(addCleanup) {
  const browser = await chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH ??
      findExecutable(
        ['chromium', 'chromium-browser', 'google-chrome'],
        'Install Chromium, or set CHROMIUM_PATH.',
      ),
    // Every page is local, so no name needs to resolve.
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
    // runCommand handles the signals, and has other cleanups to run.
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
  addCleanup(() => browser.close());
  return browser;
}
