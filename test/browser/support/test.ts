/* eslint-disable no-empty-pattern -- Playwright reads what a fixture needs from its pattern. */
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import { startTestServer, type TestServer } from '../../support/server';
import { Phone } from './Phone';

interface Fixtures {
  /** The real server, with a database and a folder for this test alone. */
  server: TestServer;
  /** A fresh install in `page`. Signing up or in launches it. */
  phone: Phone;
  anotherPhone: (options?: BrowserContextOptions) => Promise<Phone>;
  /** What any phone threw and nothing caught. The test fails unless it ends empty. */
  pageErrors: Error[];
}

export const test = base.extend<Fixtures>({
  baseURL: ({}, provide) => provide(process.env.APP_URL),

  async server({}, provide) {
    const server = await startTestServer();
    await provide(server);
    await server.stop();
  },

  async pageErrors({}, provide) {
    const errors: Error[] = [];
    await provide(errors);
    expect(
      errors.map(({ stack, message }) => stack || message),
      'uncaught errors',
    ).toEqual([]);
  },

  async phone({ server, pageErrors, page }, provide) {
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(await Phone.install(page, server.url));
  },

  async anotherPhone({ server, pageErrors, browser }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      return Phone.install(page, server.url);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
