import { mkdir, rm } from 'node:fs/promises';
import { launchPreviewBrowser } from '../support/previewBrowser';
import { openPreviewPage } from '../support/previewPage';
import { dataScenarios } from './dataScenarios';
import { gateScenarios } from './gateScenarios';
import { longestValuesScenario } from './longestValuesScenario';
import { recordScenarios } from './recordScenarios';
import { settingsScenarios } from './settingsScenarios';

const SCENARIOS = [...gateScenarios, ...settingsScenarios, ...recordScenarios, ...dataScenarios, longestValuesScenario];
const OUTPUT_DIRECTORY = 'screenshots';
// The larger phone is last, so that a scenario continues at its size.
const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 40, bottom: 16 } },
];
const SETTLE_MS = 250;

/** `prepareScreen` runs at each phone size, for a view that measures itself only once. */
async function captureScreen(page, devtools, name, prepareScreen) {
  await page.waitForFunction((idleMs) => window.previewControls.getSqlIdleDurationMs() > idleMs, SETTLE_MS);
  for (const { viewport, insets } of PHONES) {
    await page.setViewportSize(viewport);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await prepareScreen?.();
    await page.mouse.move(0, 0);
    await page.waitForTimeout(SETTLE_MS);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${viewport.width}-${colorScheme}/${name}.png`,
        style: '.panel { display: none; } * { transition: none !important; }',
      });
    }
  }
}

/** Renders the document that the app last sent to the print dialog. */
async function capturePdf(page, name) {
  const frame = page.locator('#print-frame');
  const html = await frame.getAttribute('srcdoc');
  await frame.evaluate((element) => element.remove());
  const pdfPage = await page.context().newPage();
  await pdfPage.setContent(html);
  await pdfPage.pdf({ path: `${OUTPUT_DIRECTORY}/pdf/${name}.pdf`, preferCSSPageSize: true });
  await pdfPage.close();
}

async function runScenario(previewBrowser, { name, options, run }) {
  const app = await openPreviewPage(previewBrowser, { reducedMotion: 'reduce', ...options });
  const devtools = await app.page.context().newCDPSession(app.page);
  try {
    await run({
      ...app,
      captureScreen: (screenName, prepareScreen) => captureScreen(app.page, devtools, screenName, prepareScreen),
      capturePdf: (pdfName) => capturePdf(app.page, pdfName),
    });
  } catch (error) {
    app.problems.push(error.stack);
    await app.page.screenshot({ path: `${OUTPUT_DIRECTORY}/failed-${name}.png` });
  }
  await app.page.context().close();
  console.log(`${name}: ${app.problems.join('\n') || 'captured'}`);
  if (app.problems.length > 0) process.exitCode = 1;
}

async function captureScenarios(selectedNames) {
  if (selectedNames.length === 0) await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const queue = SCENARIOS.filter(({ name }) => selectedNames.length === 0 || selectedNames.includes(name));
  const previewBrowser = await launchPreviewBrowser();

  async function runQueuedScenarios() {
    while (queue.length > 0) await runScenario(previewBrowser, queue.shift());
  }
  await Promise.all([runQueuedScenarios(), runQueuedScenarios(), runQueuedScenarios()]);
  await previewBrowser.close();
}

captureScenarios(process.argv.slice(2));
