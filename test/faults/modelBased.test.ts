import { SessionSampler } from '@/dev/sessionSampler';
import { toTariffFormValues } from '@/domain/tariffForm';
import { loadAccount } from '@/services/account';
import { resolveScan } from '@/services/exit';
import { voidSessions } from '@/services/sessions';
import { switchSite } from '@/services/sites';
import { createItemPicker } from '../support/createItemPicker';
import { importText, restoreText, saveBackupText } from '../support/databaseFiles';
import { createInstallation } from '../support/installation';
import { ParkingModel } from './parkingModel';

const OPERATION_COUNT = 10_000;
const OPERATIONS_PER_COMPARISON = 500;

const sampler = new SessionSampler('model');
const pickItem = createItemPicker(sampler);
const pickVehicle = () => ({
  plate: `B${pickItem([' ', ''])}${sampler.pickInteger(1, 16)}`,
  vehicleType: pickItem(['motorcycle', 'car']),
});
const captureOutcome = (promise) =>
  promise.then(
    () => 'ok',
    (error) => error.code,
  );

let installation, dependencies, admin, siteIds, model, backup;

async function runEntry() {
  const vehicle = pickVehicle();
  const entry = installation.insertActiveSession({ ...vehicle, siteId: model.state.currentSiteId });
  const outcome = await captureOutcome(entry);
  const ticketCode = outcome === 'ok' ? (await entry).ticketCode : null;

  expect(outcome).toBe(
    model.addSession({ ...vehicle, ticketCode, entryAt: dependencies.clock.getTime().toISOString() }),
  );
}

/** Scans a ticket of any site and status, then tries to close its session. */
async function closeSession(status, callService) {
  const ticket = pickItem([...model.listActiveSessions(), ...model.state.sessions.slice(-8)]);
  const scanInput = { siteId: model.state.currentSiteId, text: `PKR1|${ticket.ticketCode}|any` };
  const { kind, session } = await resolveScan(dependencies, admin, scanInput);

  expect(kind).toBe(model.getScanKind(ticket));
  expect(await captureOutcome(callService(session))).toBe(
    model.closeSession(ticket, status, dependencies.clock.getTime()),
  );
}

const runCheckout = () => closeSession('completed', installation.checkOutSession);
const runVoid = () =>
  closeSession('voided', ({ id }) => voidSessions(dependencies, admin, { sessionIds: [id], reason: 'Test' }));
const runClockChange = () => dependencies.clock.advanceMinutes(sampler.pickInteger(-600, 1_200) / 4);

async function runTariffEdit() {
  const { vehicleType } = pickVehicle();
  const pickAmount = () => 500 * sampler.pickInteger(0, 20);
  const tariff = {
    mode: pickItem(['flat', 'progressive', 'progressive']),
    flatAmount: pickAmount(),
    firstMinutes: sampler.pickInteger(1, 300),
    firstAmount: pickAmount(),
    nextMinutes: sampler.pickInteger(1, 300),
    nextAmount: pickAmount(),
    dailyCap: pickItem([null, 5 * pickAmount()]),
    graceMinutes: sampler.pickInteger(0, 20),
  };
  await installation.editTariff(toTariffFormValues(tariff), { siteId: model.state.currentSiteId, vehicleType });
  model.state.tariffs[model.state.currentSiteId][vehicleType] = tariff;
}

async function runSiteSwitch() {
  model.state.currentSiteId = pickItem(siteIds);
  await switchSite(dependencies, admin, { siteId: model.state.currentSiteId });
}

async function runImport() {
  const entryAt = new Date(dependencies.clock.getTime() - sampler.pickInteger(0, 200_000_000)).toISOString();
  const vehicles = [pickVehicle(), pickVehicle(), pickVehicle()];
  const lines = vehicles.map(({ plate, vehicleType }) => `${plate},${vehicleType},${entryAt}`);

  const { rows } = await importText(
    installation,
    ['plate,vehicleType,entryAt', ...lines].join('\n'),
    model.state.currentSiteId,
  );

  for (const [index, vehicle] of vehicles.entries()) {
    const addedRow = rows.find(({ rowNumber }) => rowNumber === index + 2);
    const session = await dependencies.repo.sessions.findActiveByPlate(model.state.currentSiteId, vehicle.plate);
    expect(addedRow ? 'ok' : 'duplicatePlate').toBe(
      model.addSession({ ...vehicle, entryAt, ticketCode: session.ticketCode }),
    );
  }
}

async function runBackup() {
  backup = { text: await saveBackupText(installation), state: structuredClone(model.state) };
}

async function runRestore() {
  await expectModelState();
  await restoreText(installation, backup.text);
  model.state = structuredClone(backup.state);
  await expectModelState();
}

async function expectModelState() {
  const formatSession = ({ ticketCode, siteId, plate, vehicleType, entryAt, status, exitAt, fee }) =>
    [ticketCode, siteId, plate, vehicleType, entryAt, status, exitAt, fee].join();
  const storedSessions = await dependencies.repo.bulk.listSessionsAfter(null, 3 * OPERATION_COUNT);

  expect(storedSessions.map(formatSession)).toEqual(model.state.sessions.map(formatSession));
  expect((await loadAccount(dependencies, admin.id)).currentSite.id).toBe(model.state.currentSiteId);
}

const WEIGHTED_OPERATIONS = [
  [runEntry, 150],
  [runCheckout, 180],
  [runVoid, 25],
  [runClockChange, 80],
  [runTariffEdit, 20],
  [runSiteSwitch, 27],
  [runImport, 15],
  [runBackup, 2],
  [runRestore, 1],
].flatMap(([runOperation, weight]) => Array(weight).fill(runOperation));

it('agrees with a plain model through 10,000 mixed operations', async () => {
  installation = await createInstallation();
  ({ dependencies, admin } = installation);
  siteIds = [
    installation.site,
    await installation.insertSite(),
    await installation.insertSite({ name: 'Campus', siteType: 'campus' }),
  ].map(({ id }) => id);
  const tariffs = await Promise.all(
    siteIds.map(async (id) => [id, await dependencies.repo.tariffs.getSiteTariffs(id)]),
  );
  model = new ParkingModel(siteIds[0], Object.fromEntries(tariffs));
  await runEntry();
  await runBackup();

  for (let operationNumber = 1; operationNumber <= OPERATION_COUNT; operationNumber += 1) {
    await pickItem(WEIGHTED_OPERATIONS)();
    if (operationNumber % OPERATIONS_PER_COMPARISON === 0) await expectModelState();
  }
});
