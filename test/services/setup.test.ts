import { TEST_PASSWORD } from '@/dev/testLogins';
import { startApp } from '@/services/account';
import { completeSetup } from '@/services/setup';
import { createInstallation } from '../support/installation';
import { createTestDependencies } from '../support/testDependencies';

const INPUT = {
  siteName: 'East Gate',
  siteType: 'general',
  username: 'manager',
  password: TEST_PASSWORD,
  passwordConfirmation: TEST_PASSWORD,
};

it('keeps the new admin signed in after a restart', async () => {
  const dependencies = createTestDependencies();

  await completeSetup(dependencies, INPUT);

  expect((await startApp(dependencies)).currentUser).toMatchObject({ username: 'manager', role: 'admin' });
});

it('creates no user when the secure store fails', async () => {
  const dependencies = createTestDependencies();
  jest.spyOn(dependencies.secureStore, 'setUserId').mockRejectedValue(new Error('Keystore failure'));

  await expect(completeSetup(dependencies, INPUT)).rejects.toMatchObject({ code: 'secureStoreFailed' });

  expect((await startApp(dependencies)).hasUsers).toBe(false);
});

it('refuses Setup once a user exists', async () => {
  const { dependencies } = await createInstallation();

  await expect(completeSetup(dependencies, INPUT)).rejects.toMatchObject({ code: 'setupCompleted' });
});
