import { buildReportDocument } from '@/documents/report';
import { getReport } from '@/services/reports';
import { createInstallation } from '../support/installation';

it('gives the A4 page the same margin in marginPoints and in its @page rule', async () => {
  const { dependencies, admin, site } = await createInstallation();
  const range = { firstDate: '2027-01-08', lastDate: '2027-01-08' };
  const report = await getReport(dependencies, admin, { siteIds: [site.id], range });

  const document = buildReportDocument(report, {
    currency: 'IDR',
    now: dependencies.clock.getTime(),
    username: 'owner',
  });

  expect(document).toEqual({
    widthPoints: 595,
    heightPoints: 842,
    marginPoints: 36,
    html: expect.stringContaining('@page { margin: 36pt; }'),
  });
});
