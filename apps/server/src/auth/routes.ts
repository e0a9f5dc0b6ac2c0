import {
  LANGUAGES,
  languageSchema,
  signInLinkRequestSchema,
  tokenSchema,
  verifyRequestSchema,
} from '@homnay/contracts';
import { Hono } from 'hono';
import { languageDetector } from 'hono/language';

import { limitBody, parseInput, parseJsonBody } from '../http';
import type { Services } from '../services';
import { requireSession } from './sessions';
import { redeemSignInToken, sendSignInLink } from './signIn';
import { renderOpenAppPage } from './signInTemplates';

const detectLanguage = languageDetector({
  order: ['header'],
  caches: false,
  supportedLanguages: [...LANGUAGES],
  fallbackLanguage: 'en',
});

export function createAuthRoutes(services: Services): Hono {
  const routes = new Hono();

  routes.post('/link', limitBody(), async context => {
    await sendSignInLink(services, await parseJsonBody(context, signInLinkRequestSchema));
    return context.body(null, 204);
  });

  // Mail scanners follow links, so this page must not consume the token.
  routes.get('/open', detectLanguage, context => {
    const token = parseInput(tokenSchema, context.req.query('token'));
    return context.html(renderOpenAppPage(languageSchema.parse(context.var.language), token));
  });

  routes.post('/verify', limitBody(), async context => {
    const request = await parseJsonBody(context, verifyRequestSchema);
    return context.json(await redeemSignInToken(services, request));
  });

  routes.post('/sign-out', requireSession(services), async context => {
    const tokenHash = context.var.sessionTokenHash;
    await services.database.session.deleteMany({ where: { tokenHash } });
    return context.body(null, 204);
  });

  return routes;
}
