import { afterAll, afterEach } from 'vitest';
import { startTestServer } from './testServer';

/** Starts one server for the calling test file. Await it at the top level, and create an account per test. */
export async function setUpTestServer(options?) {
  const testServer = await startTestServer(options);
  afterEach(() => testServer.clock.resetOffset());
  afterAll(() => testServer.close());
  return testServer;
}
