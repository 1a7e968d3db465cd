import { recordEntry } from '@/services/entry';
import { deleteUser, updateUser } from '@/services/users';
import { createInstallation } from '../support/installation';

it.each([{ role: 'attendant' }, { active: false }])('refuses %j for the last active admin', async (fields) => {
  const { dependencies, admin, site, insertUser } = await createInstallation();
  await insertUser({ username: 'deputy', role: 'admin', active: false });

  await expect(
    updateUser(dependencies, admin, { ...admin, userId: admin.id, siteIds: [site.id], ...fields }),
  ).rejects.toMatchObject({ code: 'lastActiveAdmin' });
});

it('refuses to delete the last active admin', async () => {
  const { dependencies, admin } = await createInstallation();

  await expect(deleteUser(dependencies, admin, { userId: admin.id })).rejects.toMatchObject({
    code: 'lastActiveAdmin',
  });
});

it('refuses to delete a user who has only recorded an entry', async () => {
  const { dependencies, admin, attendant, site } = await createInstallation();
  await recordEntry(dependencies, attendant, { siteId: site.id, plate: 'B 1 A', vehicleType: 'car' });

  await expect(deleteUser(dependencies, admin, { userId: attendant.id })).rejects.toMatchObject({
    code: 'userHasSessions',
  });
});

it('refuses to delete a user who has only checked a session out', async () => {
  const { dependencies, admin, attendant, insertCompletedSession } = await createInstallation();
  await insertCompletedSession({ user: attendant });

  await expect(deleteUser(dependencies, admin, { userId: attendant.id })).rejects.toMatchObject({
    code: 'userHasSessions',
  });
});

it('refuses a username that differs from another only in case and spaces', async () => {
  const { dependencies, admin, attendant } = await createInstallation();

  await expect(
    updateUser(dependencies, admin, { ...attendant, userId: attendant.id, username: ' OWNER ' }),
  ).rejects.toMatchObject({ details: { field: 'username' } });
});
