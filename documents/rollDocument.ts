import escapeHtml from 'escape-html';
import type { HtmlDocument } from '@/device/types';
import type { DetailField } from '@/domain/receipt';
import { renderHtmlPage } from './htmlPage';

/** 58 mm. The side padding leaves the 48 mm that a thermal print head covers. */
const ROLL_WIDTH_POINTS = 164;
/** The widest capitals wrap the site name at 8 characters. iOS prints a CSS point at 16/15 of its size. */
const HEADING_LINE_LENGTH = 8;
const HEADING_LINE_HEIGHT_POINTS = 16;

const STYLES = `
  @page { margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  body { padding: 12pt 14pt 0; font: 8pt/1.3 Roboto, Helvetica, Arial, sans-serif; color: #000; background: #fff;
    text-align: center; overflow-wrap: anywhere; }
  h1 { font-size: 11pt; }
  hr { margin: 6pt 0; border: 0; border-top: 1pt dashed #000; }
  svg { display: block; width: 100%; }
  .code { font-family: 'Roboto Mono', Menlo, monospace; font-weight: 700; font-size: 11pt; letter-spacing: 1pt; }
  .figure { font-size: 15pt; font-weight: 700; letter-spacing: 0; }
  .row { display: flex; justify-content: space-between; gap: 6pt; padding: 1pt 0; text-align: left; }
  .row span { overflow-wrap: normal; }
  .row b { flex: 0 0 auto; max-width: 68%; text-align: right; }`;

export function renderField({ label, value }: DetailField): string {
  return `<p class="row"><span>${escapeHtml(label)}</span><b>${escapeHtml(value)}</b></p>`;
}

/** Wraps `bodyHtml` in a black-on-white page for a receipt roll, under the site's name. */
export function buildRollDocument(page: {
  siteName: string;
  title: string;
  bodyHtml: string;
  /** Excludes the site name. */
  heightPoints: number;
}): HtmlDocument {
  const heading = `<h1>${escapeHtml(page.siteName)}</h1><p>${escapeHtml(page.title)}</p>`;
  const html = renderHtmlPage(page.title, STYLES, heading + page.bodyHtml);
  const headingLineCount = Math.ceil(page.siteName.length / HEADING_LINE_LENGTH);
  const heightPoints = page.heightPoints + headingLineCount * HEADING_LINE_HEIGHT_POINTS;
  return { html, widthPoints: ROLL_WIDTH_POINTS, heightPoints, marginPoints: 0 };
}
