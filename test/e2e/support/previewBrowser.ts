import { once } from 'node:events';
import { createServer } from 'node:http';
import { chromium } from 'playwright-core';
import serveFiles from 'serve-handler';
import which from 'which';

function findChromium() {
  const candidates = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = candidates.map((name) => name && which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable');
  return executablePath;
}

/** Serves the exported preview on the loopback interface, and launches Chromium. */
export async function launchPreviewBrowser() {
  const server = createServer((request, response) =>
    serveFiles(request, response, { public: 'dev/dist', rewrites: [{ source: '**', destination: '/index.html' }] }),
  );
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-quic', '--font-render-hinting=none'],
  });

  return {
    browser,
    origin: `http://localhost:${server.address().port}`,
    async close() {
      await browser.close();
      server.close();
    },
  };
}
