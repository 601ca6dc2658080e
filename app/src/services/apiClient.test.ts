import { once } from 'node:events';
import { createServer } from 'node:http';
import { userSchema } from '@primed/domain';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createApiClient } from './apiClient';

async function requestFromCaptivePortal(status) {
  const portal = createServer((_request, response) =>
    response.writeHead(status).end('<html>Hospital Wi-Fi</html>'),
  );
  await once(portal.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void portal.close());
  const onUnauthorized = vi.fn();
  const api = createApiClient({ baseUrl: `http://127.0.0.1:${portal.address().port}`, onUnauthorized });
  const error = await api.sendRequest(userSchema, { url: '/me' }).catch((thrownError) => thrownError);
  return { error, onUnauthorized };
}

describe('sendRequest', () => {
  it.each([
    [200, 'invalid_response'],
    [403, 'invalid_response'],
    [502, 'service_unavailable'],
  ])('converts an HTML response with status %i to %s', async (status, expectedCode) => {
    const { error } = await requestFromCaptivePortal(status);

    expect(error.code).toBe(expectedCode);
  });

  it('keeps the session after an HTML response with status 401', async () => {
    const { onUnauthorized } = await requestFromCaptivePortal(401);

    expect(onUnauthorized).not.toHaveBeenCalled();
  });
});
