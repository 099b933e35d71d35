import 'fastify';
import type { Session } from '../accounts/sessions.js';
import type { Shop } from '../db/shop.js';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. Unless it says otherwise: a signed-in owner with a store. */
    access?: 'anyone' | 'signed-in';
  }

  interface FastifyRequest {
    session: Session;
    shop: Shop;
  }
}
