import { test as baseTest, expect, type Page } from '@playwright/test';
import { preview } from 'vite';

import { createOwner, type Owner } from './owner';
import { startServer } from './server';

type WorkerFixtures = {
  serverUrl: string;
  previewUrl: string;
};

type TestFixtures = {
  /** The owner of a new, empty shop that is open every day. */
  owner: Owner;
  /** Opens the app, signed in as `owner` or signed out, in `page` or another device's page. */
  openApp: (owner?: Owner, devicePage?: Page) => Promise<void>;
  /** Moves the clock of the API and the worker until the test ends. */
  advanceClock: (hours: number) => Promise<void>;
};

/** Each Playwright worker has its own server, so a test may move the clock or break a fake. */
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  serverUrl: [
    async ({}, provide, { project }) => {
      const server = await startServer({ hasDemoShops: project.name !== 'e2e' });
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: 240_000 },
  ],

  previewUrl: [
    async ({ serverUrl }, provide) => {
      const fileServer = await preview({
        configFile: false,
        build: { outDir: 'build/preview' },
        preview: { host: '127.0.0.1', port: 0 },
      });
      await provide(`${fileServer.resolvedUrls!.local[0]}?apiUrl=${serverUrl}`);
      await fileServer.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ serverUrl }, provide) => provide(serverUrl),

  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },

  owner: async ({ request }, provide) => provide(await createOwner(request)),

  openApp: ({ page, previewUrl }, provide) =>
    provide(async (owner, devicePage = page) => {
      if (owner) {
        // Store the token from a document of the preview's origin that does not start the app.
        const blankUrl = new URL('/blank', previewUrl).href;
        await devicePage.route(blankUrl, route => route.fulfill({ contentType: 'text/html' }));
        await devicePage.goto(blankUrl);
        await devicePage.evaluate(
          token => localStorage.setItem('sessionToken', token),
          owner.sessionToken,
        );
        await devicePage.unroute(blankUrl);
      }
      await devicePage.goto(previewUrl);
    }),

  advanceClock: async ({ request }, provide) => {
    await provide(async hours => {
      const response = await request.post('/dev/clock/advance', { form: { hours } });
      await expect(response).toBeOK();
    });
    await request.post('/dev/clock/reset');
  },
});

export { expect };
