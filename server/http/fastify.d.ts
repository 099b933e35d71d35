import 'fastify';
import type { Session } from '../accounts/sessions.js';
import type { CourierReader } from '../db/courier.js';
import type { Transaction } from '../db/database.js';
import type { ShopReader } from '../db/shop.js';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. Unless it says otherwise: a signed-in owner with a store. */
    access?: 'anyone' | 'signed-in' | 'courier';
  }

  interface FastifyRequest {
    session: Session;
    /** One transaction, in the caller's lane. Routes use `writeOnce`, which adds the idempotency key. */
    write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
    shop: ShopReader;
    courier: CourierReader;
  }
}
