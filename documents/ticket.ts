import escapeHtml from 'escape-html';
import { toString as renderQrCode } from 'qrcode';
import type { HtmlDocument } from '@/device/types';
import { formatDateTime } from '@/domain/format';
import { formatQrPayload } from '@/domain/qrPayload';
import type { SessionDetail } from '@/domain/session';
import { VEHICLE_LABELS } from '@/domain/vehicle';
import { buildRollDocument, renderField } from './rollDocument';

const TICKET_HEIGHT_POINTS = 275;

export async function buildTicketDocument({ session, site }: SessionDetail): Promise<HtmlDocument> {
  const bodyHtml = `
    ${await renderQrCode(formatQrPayload(session), { type: 'svg' })}
    <p class="code">${escapeHtml(session.ticketCode)}</p>
    <hr>
    <p class="code figure">${escapeHtml(session.plate)}</p>
    ${renderField({ label: 'Vehicle', value: VEHICLE_LABELS[session.vehicleType].singular })}
    ${renderField({ label: 'Entry', value: formatDateTime(session.entryAt) })}
    <hr>
    <p>Show this ticket at the exit</p>`;
  return buildRollDocument({
    siteName: site.name,
    title: 'Parking ticket',
    bodyHtml,
    heightPoints: TICKET_HEIGHT_POINTS,
  });
}
