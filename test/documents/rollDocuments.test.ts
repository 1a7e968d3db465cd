import { buildReceiptDocument } from '@/documents/receipt';
import { buildTicketDocument } from '@/documents/ticket';
import { createInstallation } from '../support/installation';

async function buildDetail() {
  const { site, insertCompletedSession } = await createInstallation({ siteDetails: { name: '<b>A</b>' } });
  return { site, session: await insertCompletedSession(), exitUsername: '<i>B</i>' };
}

it('sizes a ticket for a 58 mm roll, with an inline QR code', async () => {
  expect(await buildTicketDocument(await buildDetail())).toMatchObject({
    widthPoints: 164,
    html: expect.stringContaining('<svg'),
  });
});

it.each([
  [8, 291],
  [40, 355],
])('gives a ticket whose site name has %i characters a page of %i points', async (nameLength, expectedHeight) => {
  const detail = await buildDetail();

  const ticket = await buildTicketDocument({ ...detail, site: { ...detail.site, name: 'W'.repeat(nameLength) } });

  expect(ticket.heightPoints).toBe(expectedHeight);
});

it('escapes names', async () => {
  const { html } = buildReceiptDocument(await buildDetail(), 'IDR');

  expect(html).toContain('&lt;b&gt;A&lt;/b&gt;');
  expect(html).toContain('&lt;i&gt;B&lt;/i&gt;');
});

it('prints the stored fee without lines that would not sum to it', async () => {
  const detail = await buildDetail();

  const { html } = buildReceiptDocument({ ...detail, session: { ...detail.session, fee: 7_500 } }, 'IDR');

  expect(html).toContain('7,500');
  expect(html).not.toMatch(/First\s1\sh/);
});
