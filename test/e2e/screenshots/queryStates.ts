import { IO_ERROR } from '../support/steps';

/** Opens a screen while its query fails, retries while it blocks, and ends on the loaded screen. */
export async function captureQueryStates(app, name, controlName, pattern = 'FROM sessions') {
  await app.callControl('setSqlFault', { pattern, message: IO_ERROR });
  await app.pressControl(controlName);
  await app.getControl('Retry').waitFor();
  await app.captureScreen(`${name}-error`);
  await app.callControl('setSqlFault', { pattern });
  await app.pressControl('Retry');
  const skeleton = await app.getLabel('Loading').elementHandle();
  await app.captureScreen(`${name}-loading`);
  await app.callControl('setSqlFault', null);
  await skeleton.waitForElementState('hidden');
}
