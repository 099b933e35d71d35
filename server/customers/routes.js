import { optionalText } from '../../utils/fields.js';
import { LIMITS } from '../../utils/limits.js';
import { valid } from '../http/input.js';
import { listQuery } from '../http/paging.js';
import { listCustomers } from './customers.js';

const customersQuery = listQuery({ q: optionalText(LIMITS.name) });

/** @param {import('fastify').FastifyInstance} api */
export async function customerRoutes(api) {
  api.get('/customers', async ({ shop, query }) => listCustomers(shop, valid(customersQuery, query)));
}
