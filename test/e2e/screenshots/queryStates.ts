import { DISK_FULL_ERROR, IO_ERROR } from '../support/steps';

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

/** Presses a control while its write blocks, then while it fails, and ends with nothing written. */
export async function captureWriteStates(app, name, controlName) {
  await app.callControl('setSqlFault', { pattern: 'BEGIN' });
  await app.pressControl(controlName);
  await app.captureScreen(`${name}-saving`);
  await app.callControl('setSqlFault', { pattern: 'COMMIT', message: DISK_FULL_ERROR });
  await app.waitForText('Storage is full');
  await app.captureScreen(`${name}-failed`);
  await app.callControl('setSqlFault', null);
}
