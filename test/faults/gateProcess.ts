import { writeSync } from 'node:fs';
import { completeCheckout, createCheckoutQuote } from '@/services/checkout';
import { recordEntry } from '@/services/entry';
import { createTestDependencies } from '../support/testDependencies';

/** Records and checks out sessions until it is killed, and prints one line after each write has resolved. */
async function runGate(databasePath, platePrefix) {
  const dependencies = createTestDependencies(databasePath);
  const [user] = await dependencies.repo.users.listUsers();
  const [site] = await dependencies.repo.sites.listSites();

  for (let index = 0; index < 100_000; index += 1) {
    const session = await recordEntry(dependencies, user, {
      siteId: site.id,
      plate: `${platePrefix} ${index}`,
      vehicleType: 'motorcycle',
    });
    writeSync(1, `${session.id} entry\n`);
    dependencies.clock.advanceMinutes(130);
    const quote = await createCheckoutQuote(dependencies, user, { sessionId: session.id });
    await completeCheckout(dependencies, user, { quote, paymentMethod: 'cash' });
    writeSync(1, `${session.id} checkout\n`);
  }
}

runGate(...process.argv.slice(2));
