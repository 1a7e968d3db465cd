import escapeHtml from 'escape-html';
import type { HtmlDocument } from '@/device/types';
import { formatFeeLine } from '@/domain/feeLabels';
import { formatAmount } from '@/domain/format';
import { formatPaymentStatus, listDetailFields, listReceiptLines } from '@/domain/receipt';
import type { CompletedSession, SessionDetail } from '@/domain/session';
import { buildRollDocument, renderField } from './rollDocument';

const BASE_HEIGHT_POINTS = 225;
const FEE_LINE_HEIGHT_POINTS = 24;

export function buildReceiptDocument(detail: SessionDetail<CompletedSession>, currency: string): HtmlDocument {
  const { session, site } = detail;
  // The page heading already names the site.
  const detailFields = listDetailFields(detail).filter(({ label }) => label !== 'Site');
  const feeFields = listReceiptLines(session).map((line) => ({
    label: formatFeeLine(line),
    value: formatAmount(line.amount, currency),
  }));
  const bodyHtml = `
    <hr>${detailFields.map(renderField).join('')}
    <hr>${feeFields.map(renderField).join('')}
    <hr>
    <p>${formatPaymentStatus(session)}</p>
    <p class="figure">${escapeHtml(formatAmount(session.fee, currency))}</p>
    <p>Thank you</p>`;
  const heightPoints = BASE_HEIGHT_POINTS + feeFields.length * FEE_LINE_HEIGHT_POINTS;
  return buildRollDocument({ siteName: site.name, title: 'Parking receipt', bodyHtml, heightPoints });
}
