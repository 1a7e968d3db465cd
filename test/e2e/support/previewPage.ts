/** Friday 8 January 2027, 09:42 in Asia/Jakarta. */
const START_TIME_MS = Date.parse('2027-01-08T02:42:00.000Z');
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'];

/** Opens a new installation of the preview, and collects console errors and foreign requests in `problems`. */
export async function openPreviewPage(
  { browser, origin },
  { datasetName = 'demo', launchSqlFault = null, ...contextOptions } = {},
) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Jakarta',
    ...contextOptions,
  });
  const page = await context.newPage();
  // Inserting the demo data or restoring a backup takes tens of seconds in a browser on a busy machine.
  page.setDefaultTimeout(120_000);
  const problems = [];
  page.on('console', (message) => message.type() === 'error' && problems.push(`Console error: ${message.text()}`));
  page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.stack}`));
  await context.route(
    (url) => url.origin !== origin,
    (route) => {
      problems.push(`Request left localhost: ${route.request().url()}`);
      return route.abort();
    },
  );

  const storage = {
    datasetName,
    clockOffsetMs: START_TIME_MS - Date.now(),
    launchSqlFault: JSON.stringify(launchSqlFault),
  };
  await page.addInitScript((values) => localStorage.length === 0 && Object.assign(localStorage, values), storage);
  await page.goto(origin);
  await page.waitForFunction(() => window.previewControls);

  // An open sheet covers the screen, so its controls take precedence.
  const selectVisible = (locator) =>
    locator.filter({ visible: true }).and(page.locator(':not([aria-hidden=true] *)')).last();
  const getControl = (name) =>
    selectVisible(
      CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true })).reduce((union, locator) =>
        union.or(locator),
      ),
    );
  const getLabel = (label) => selectVisible(page.getByLabel(label, { exact: true }));
  const callControl = (name, argument) =>
    page.evaluate(([key, value]) => window.previewControls[key](value), [name, argument]);

  return {
    page,
    problems,
    getControl,
    getLabel,
    callControl,
    pressControl: (name) => getControl(name).click(),
    fillField: (label, text) => getLabel(label).fill(text),
    waitForText: (text) => selectVisible(page.getByText(text, { exact: true })).waitFor(),
    async presentCode(text) {
      await page.getByTestId('fake-scanner').waitFor();
      await callControl('presentCode', text);
    },
  };
}
