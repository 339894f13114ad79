import path from 'node:path';
import { createSvg, drawLogo, GRADIENT_BACKGROUND } from '../artwork/logo.js';
import { launchChromium } from '../cli/chromium.js';
import { runCommand } from '../cli/runCommand.js';
import { ROOT_DIRECTORY } from '../paths.js';

// Android's masks keep only the central 66 of an adaptive icon's 108 units.
const ADAPTIVE_SCALE = 0.72;

const IMAGES = {
  'icon.png': { content: GRADIENT_BACKGROUND + drawLogo({ scale: 1.08 }), isOpaque: true },
  'adaptive-background.png': { content: GRADIENT_BACKGROUND, isOpaque: true, size: 432 },
  'adaptive-foreground.png': { content: drawLogo({ scale: ADAPTIVE_SCALE }) },
  'adaptive-monochrome.png': { content: drawLogo({ scale: ADAPTIVE_SCALE, isMonochrome: true }) },
  'notification.png': { content: drawLogo({ scale: 1.3, isMonochrome: true }), size: 96 },
  'splash.png': { content: drawLogo({ scale: 1.2 }) },
};

await runCommand(async (addCleanup) => {
  const page = await (await launchChromium(addCleanup)).newPage();
  for (const [fileName, { content, isOpaque = false, size = 1024 }] of Object.entries(IMAGES)) {
    await page.setContent(createSvg(content, size));
    await page.locator('svg').screenshot({
      path: path.join(ROOT_DIRECTORY, 'assets', 'icons', fileName),
      omitBackground: !isOpaque,
    });
  }
});
