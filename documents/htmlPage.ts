import escapeHtml from 'escape-html';

export function renderHtmlPage(title: string, styles: string, bodyHtml: string): string {
  return `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)}</title>
    <style>${styles}</style>
  </head>
  <body>${bodyHtml}</body>
</html>`;
}
