import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';
import { launchPreviewBrowser } from './support/previewBrowser';
import { openPreviewPage } from './support/previewPage';
import {
  completeSetup,
  downloadFile,
  getCalendarDay,
  pickFile,
  pressControls,
  recordEntry,
  signIn,
} from './support/steps';

const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

let previewBrowser;

before(async () => {
  previewBrowser = await launchPreviewBrowser();
});
after(() => previewBrowser.close());

/** Declares a flow that also fails on a console error, or on a request that leaves localhost. */
function testFlow(title, options, runFlow) {
  test(title, async () => {
    const app = await openPreviewPage(previewBrowser, options);
    try {
      await runFlow(app);
    } finally {
      await app.page.context().close();
      assert.deepEqual(app.problems, []);
    }
  });
}

function decodeQrText(pngBytes) {
  const { data, width, height } = PNG.sync.read(pngBytes);
  return decodeQrCode(new Uint8ClampedArray(data), width, height)?.data;
}

/** Fails if the window or a scroll view clips any part of `locator`. */
async function assertFullyVisible(locator) {
  const visibleRatio = await locator.evaluate(
    (element) =>
      new Promise((resolve) =>
        new IntersectionObserver(([entry]) => resolve(entry.intersectionRatio)).observe(element),
      ),
  );
  assert.ok(visibleRatio > 0.99, `${locator} has a visible ratio of ${visibleRatio}, expected 1`);
}

for (const colorScheme of ['light', 'dark']) {
  testFlow(
    `checks out a ticket decoded from a ${colorScheme} screenshot, and keeps the income after a reload`,
    { datasetName: 'empty', colorScheme },
    async (app) => {
      await completeSetup(app);
      await recordEntry(app, 'b 1234  xy');
      const qrText = decodeQrText(await app.getLabel('Ticket QR code').screenshot({ animations: 'disabled' }));
      assert.match(qrText, /^PKR1\|[A-Z0-9]{8}\|[0-9a-f-]{36}$/);

      await app.pressControl('Done');
      await app.callControl('advanceClock', 130);
      await app.pressControl('Go to Exit');
      await app.presentCode(qrText);
      await app.pressControl('Confirm · Rp 4,000');
      await app.waitForText('Paid Rp 4,000 in cash');

      await app.page.reload();
      await app.pressControl('Dashboard');
      await app.getLabel('Income today: Rp 4,000').waitFor();
    },
  );
}

testFlow('focuses an empty plate field after Done', {}, async (app) => {
  await recordEntry(app, 'Z 1 Z');
  await app.pressControl('Done');

  assert.equal(await app.page.locator('input[aria-label="Plate number"]:focus').inputValue(), '');
});

testFlow('voids an entry from the sheets of Checkout', {}, async (app) => {
  await app.pressControl(/^Parked now/);
  await app.pressControl(/·\s37\smin/);
  await app.pressControl('More');
  await app.pressControl('Void entry');
  await app.fillField('Reason', 'Typed twice');
  await app.pressControl('Void');

  await app.waitForText(/ voided$/);
});

testFlow('keeps an attendant signed in after a reload', {}, async (app) => {
  await app.pressControl('Settings');
  await app.pressControl('Sign out');
  await signIn(app, 'evening');
  await app.waitForText('Corner Minimarket');

  await app.page.reload();

  await app.waitForText('Corner Minimarket');
});

testFlow('shares a ticket image whose QR code decodes', {}, async (app) => {
  await recordEntry(app, 'Z 1 Z');

  assert.match(decodeQrText(await downloadFile(app, 'Image')), /^PKR1\|/);
});

testFlow('exports the same report after a backup, a reset and a restore', {}, async (app) => {
  async function exportReport() {
    await pressControls(app, 'Settings', 'Reports', /^Dates/, 'All dates', /^Site:/, 'All sites');
    return String(await downloadFile(app, 'Export CSV'));
  }
  const expectedCsv = await exportReport();
  await pressControls(app, 'Back', 'Reset data');
  const backupBytes = await downloadFile(app, 'Back up');
  await pressControls(app, 'Everything', 'Delete everything');
  await app.fillField('Type RESET to confirm', 'RESET');
  await app.pressControl('Reset');

  await pickFile(app, 'Restore a backup', backupBytes);
  await app.fillField('Type RESTORE to confirm', 'RESTORE');
  await app.pressControl('Restore');
  await app.waitForText('Backup restored');
  await signIn(app, 'owner');

  assert.ok(expectedCsv.split('\n').length > 1_000);
  assert.equal(await exportReport(), expectedCsv);
});

testFlow(
  'shows the total and the payment method of the longest checkout on a small phone',
  { ...SMALL_PHONE, datasetName: 'longest' },
  async (app) => {
    await pressControls(app, /^Parked now/, /^WM 8888 WMW1/);

    await assertFullyVisible(app.getLabel(/^Total/));
    await assertFullyVisible(app.getLabel('Payment method'));
  },
);

testFlow('shows the QR code and Print together on a small phone', SMALL_PHONE, async (app) => {
  await recordEntry(app, 'Z 1 Z');

  await assertFullyVisible(app.getLabel('Ticket QR code'));
  await assertFullyVisible(app.getControl('Print'));
});

testFlow(
  'fits the filter of a 40-character site name on a small phone',
  { ...SMALL_PHONE, datasetName: 'longest' },
  async (app) => {
    await app.pressControl('Reports');

    await assertFullyVisible(app.getControl(/^Site:/));
  },
);

testFlow('opens the calendar of a tall phone on the previous month and the current one', {}, async (app) => {
  await pressControls(app, 'History', /^Dates/, 'Pick on a calendar');

  await assertFullyVisible(getCalendarDay(app, 2026, 12, 1));
  await assertFullyVisible(getCalendarDay(app, 2027, 1, 8));
});

testFlow('focuses the username field after Sign out', {}, async (app) => {
  await pressControls(app, 'Settings', 'Sign out');

  await app.page.locator('input[aria-label="Username"]:focus').waitFor();
});
