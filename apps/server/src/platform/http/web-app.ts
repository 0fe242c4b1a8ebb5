import { Router } from 'express';
import serveCompressed from 'express-static-gzip';

/** The web build lives under this prefix, so that its routes cannot collide with API paths. */
export const WEB_APP_PATH = '/app';

export function createWebAppRouter(webDirectory: string): Router {
  const router = Router({ caseSensitive: true });
  router.get('/', (_request, response) => response.redirect(`${WEB_APP_PATH}/`));
  // Scripts, styles and assets have a content hash in their name.
  router.use(
    WEB_APP_PATH,
    serveCompressed(webDirectory, {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: { index: false, immutable: true, maxAge: '1y' },
    })
  );
  router.get(`${WEB_APP_PATH}{/*route}`, (_request, response) => {
    response.sendFile('index.html', { root: webDirectory });
  });
  return router;
}
