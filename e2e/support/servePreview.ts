import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { copyPreviewAssets, PREVIEW_DIRECTORY } from '@primed/dev/previewAssets';
import sirv from 'sirv';

/** Builds the preview and serves it on a free port, unless RUNNING_PREVIEW_PORT names a running one. */
export default async function servePreview() {
  if (process.env.RUNNING_PREVIEW_PORT) return;

  copyPreviewAssets();
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const server = createServer(sirv(join(PREVIEW_DIRECTORY, 'dist'), { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.RUNNING_PREVIEW_PORT = String(server.address().port);
  return () => void server.close();
}
