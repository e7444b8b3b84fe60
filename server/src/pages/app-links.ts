import { Router } from 'express';
import type { Context } from '../context.js';

const APP_PATHS = ['/sign-in', '/p/*', '/w/*'];

/** The files through which iOS and Android open this server's links in the app. */
export function createAppLinkRouter({ settings }: Context): Router {
  const { APP_ID, APPLE_TEAM_ID, ANDROID_CERTIFICATE_FINGERPRINTS } = settings;
  const router = Router();

  router.get('/.well-known/apple-app-site-association', (_request, response) => {
    const app = {
      appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`],
      components: APP_PATHS.map((path) => ({ '/': path })),
    };
    response.json({ applinks: { details: APPLE_TEAM_ID ? [app] : [] } });
  });

  // Android takes the paths from the app's intent filters.
  router.get('/.well-known/assetlinks.json', (_request, response) => {
    const statement = {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
      },
    };
    response.json(ANDROID_CERTIFICATE_FINGERPRINTS.length > 0 ? [statement] : []);
  });

  return router;
}
