import SHARED_PATHS from '@pizza/core/shared-paths.json';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

/** The files by which iOS and Android learn that this site's links may open in the phone app. */
export function serveAppLinks(
  server: FastifyInstance,
  { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 }: Settings,
): void {
  if (APP_ID && APPLE_TEAM_ID) {
    const components = SHARED_PATHS.map((path) => ({ '/': `${path}*` }));
    server.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] },
    }));
  }
  if (APP_ID && ANDROID_CERT_SHA256) {
    server.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256.split(',').map((each) => each.trim()),
        },
      },
    ]);
  }
}
