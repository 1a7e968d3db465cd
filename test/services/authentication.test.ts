import { join } from 'node:path';
import { TEST_PASSWORD } from '@/dev/testLogins';
import { startApp } from '@/services/account';
import { getRemainingLockSeconds, signIn, signOut } from '@/services/authentication';
import { createCredential } from '@/services/passwords';
import { createInstallation } from '../support/installation';
import { createTemporaryDirectory } from '../support/temporaryDirectories';
import { createTestDependencies } from '../support/testDependencies';

const CREDENTIALS = { username: 'morning', password: TEST_PASSWORD };

async function failSignIn(dependencies, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await expect(signIn(dependencies, { username: 'unknown', password: 'x' })).rejects.toMatchObject({
      code: 'invalidCredentials',
    });
  }
}

describe('signIn', () => {
  it('ignores the case and surrounding spaces of a username', async () => {
    const { dependencies, attendant } = await createInstallation();

    expect((await signIn(dependencies, { ...CREDENTIALS, username: ' MORNING ' })).currentUser).toEqual(attendant);
  });

  it('gives a wrong password the error of a wrong username', async () => {
    const { dependencies } = await createInstallation();

    await expect(signIn(dependencies, { ...CREDENTIALS, password: 'incorrect' })).rejects.toMatchObject({
      code: 'invalidCredentials',
    });
  });

  it('rejects a deactivated user', async () => {
    const { dependencies, insertUser } = await createInstallation();
    await insertUser({ username: 'weekend', active: false });

    await expect(signIn(dependencies, { ...CREDENTIALS, username: 'weekend' })).rejects.toMatchObject({
      code: 'userDeactivated',
    });
  });

  it('rejects the right password after 5 failures that span a restart', async () => {
    const databasePath = join(createTemporaryDirectory(), 'palang.db');
    await failSignIn((await createInstallation({ databasePath })).dependencies, 3);
    await failSignIn(createTestDependencies(databasePath), 2);

    await expect(signIn(createTestDependencies(databasePath), CREDENTIALS)).rejects.toMatchObject({
      code: 'signInLocked',
    });
  });

  it('resets failedAttemptCount on success', async () => {
    const { dependencies } = await createInstallation();
    await failSignIn(dependencies, 4);
    await signIn(dependencies, CREDENTIALS);

    await failSignIn(dependencies, 4);

    expect(await getRemainingLockSeconds(dependencies)).toBe(0);
  });

  it('ends the lock within 60 seconds after the clock is set back', async () => {
    const { dependencies } = await createInstallation();
    await failSignIn(dependencies, 5);
    dependencies.clock.advanceMinutes(-600);
    expect(await getRemainingLockSeconds(dependencies)).toBe(60);

    dependencies.clock.advanceMinutes(1);

    expect(await getRemainingLockSeconds(dependencies)).toBe(0);
  });
});

describe('startApp', () => {
  it('keeps a user signed in', async () => {
    const { dependencies, attendant } = await createInstallation();
    await signIn(dependencies, CREDENTIALS);

    expect((await startApp(dependencies)).currentUser).toEqual(attendant);
  });

  it('starts signed out after sign-out', async () => {
    const { dependencies } = await createInstallation();
    await signIn(dependencies, CREDENTIALS);

    await signOut(dependencies);

    expect((await startApp(dependencies)).currentUser).toBeNull();
  });

  it('does not sign in a deactivated user by a stored id', async () => {
    const { dependencies, insertUser } = await createInstallation();
    await dependencies.secureStore.setUserId((await insertUser({ username: 'weekend', active: false })).id);

    expect((await startApp(dependencies)).currentUser).toBeNull();
  });

  it('starts signed out when the secure store is unreadable', async () => {
    const { dependencies } = await createInstallation();
    jest.spyOn(dependencies.secureStore, 'getUserId').mockRejectedValue(new Error('Keystore failure'));
    jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());

    expect(await startApp(dependencies)).toMatchObject({ hasUsers: true, currentUser: null });
  });
});

it('salts each password hash', async () => {
  const dependencies = createTestDependencies();

  const { passwordHash } = await createCredential(dependencies, TEST_PASSWORD);

  expect(passwordHash).toMatch(/^sha256\$10000\$[0-9a-f]{64}$/);
  expect((await createCredential(dependencies, TEST_PASSWORD)).passwordHash).not.toBe(passwordHash);
});
