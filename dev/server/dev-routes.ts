import { fileURLToPath } from 'node:url';

import { commonRefusals, roleSchema } from '@qamariya/contracts/http';
import { currencySchema, MAX_AMOUNT } from '@qamariya/contracts/money';
import { nameSchema, phoneSchema } from '@qamariya/contracts/text';
import { json, Router, static as serveStatic } from 'express';
import { z } from 'zod';

import { createAccount } from './accounts';
import { advanceClock, waitForJobs } from './background-work';
import { recordClockAdvance } from './clock-advances';
import type { DevServer } from './dev-server';
import { BILLER_OUTCOMES } from './stand-ins/fake-biller';
import { createFakePartnerRouter } from './stand-ins/fake-partner-routes';
import { TEST_ACCOUNTS, TEST_PIN } from './test-accounts';

const CONSOLE_DIRECTORY = fileURLToPath(new URL('../console', import.meta.url));
const LOOPBACK_ADDRESSES = new Set(['127.0.0.1', '::1', '::ffff:127.0.0.1']);

const accountSchema = z
  .object({
    phone: phoneSchema.optional(),
    fullName: nameSchema.optional(),
    verified: z.boolean().optional(),
    roles: z.array(roleSchema).optional(),
    balances: z.partialRecord(currencySchema, z.int().min(0).max(MAX_AMOUNT)).optional(),
  })
  .refine(
    ({ verified, roles = [] }) =>
      verified !== false || roles.every((role) => role === 'subscriber'),
    'roles other than subscriber require verified: true'
  );

function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input ?? {});
  if (!result.success)
    throw commonRefusals.invalidInput({ fields: { '': z.prettifyError(result.error) } });
  return result.data;
}

/** The console page and the controls of the stand-ins. They answer on loopback only. */
export function createDevRouter(server: DevServer): Router {
  const router = Router();
  router.use((request, _response, next) => {
    next(
      LOOPBACK_ADDRESSES.has(request.socket.remoteAddress ?? '')
        ? undefined
        : commonRefusals.notFound()
    );
  });
  router.use('/partner', createFakePartnerRouter(server.partner));
  router.use(serveStatic(CONSOLE_DIRECTORY), json());

  router.get('/sms', async (request, response) => {
    // An unescaped + in a query string is decoded as a space.
    const phoneParameter = z
      .string()
      .transform((text) => text.replace(/^ /, '+'))
      .pipe(phoneSchema);
    const { phone } = parseInput(z.object({ phone: phoneParameter.optional() }), request.query);
    await waitForJobs(server);
    response.json({ items: server.smsInbox.listMessages(phone).slice(0, 100), nextCursor: null });
  });

  router.get('/accounts', (_request, response) => {
    response.json({
      items: Object.values(TEST_ACCOUNTS).map((account) => ({ ...account, pin: TEST_PIN })),
    });
  });
  router.post('/accounts', async (request, response) => {
    const { id, phone, pin } = await createAccount(server, parseInput(accountSchema, request.body));
    response.json({ id, phone, pin });
  });

  router.get('/biller', (_request, response) => response.json({ outcome: server.biller.outcome }));
  router.post('/biller', (request, response) => {
    const { outcome } = parseInput(z.object({ outcome: z.enum(BILLER_OUTCOMES) }), request.body);
    server.biller.outcome = outcome;
    response.json({ outcome });
  });

  router.get('/clock', (_request, response) => response.json({ now: server.clock.now() }));
  router.post('/clock', async (request, response) => {
    const { advanceSeconds } = parseInput(
      z.object({ advanceSeconds: z.number().min(0).max(1e9) }),
      request.body
    );
    await recordClockAdvance(server, advanceSeconds);
    await advanceClock(server, advanceSeconds);
    response.json({ now: server.clock.now() });
  });

  return router;
}
