import { type OutgoingMessage, partnerReportSchema } from '@qamariya/contracts/partners';
import { isOpenStatus } from '@qamariya/contracts/remittances';
import { generateCode } from '@qamariya/server/platform';
import { json, raw, Router } from 'express';
import { Webhook } from 'standardwebhooks';

import { TEST_ACCOUNTS } from '../test-accounts';
import { FAKE_PARTNER_SECRET, type FakePartner } from './fake-partner';

/** Serves the fake partner's end of the protocol at `/api`, and its controls for the console. */
export function createFakePartnerRouter(partner: FakePartner): Router {
  const router = Router();

  router.post('/api', raw({ type: 'application/json' }), (request, response) => {
    const message = new Webhook(FAKE_PARTNER_SECRET).verify(
      request.body,
      request.headers as Record<string, string>
    );
    if (partner.mode === 'down') {
      response.sendStatus(503);
      return;
    }
    const reply = partner.answerMessage(message as OutgoingMessage);
    response.send(partner.mode === 'garbled' ? '<h1>Bad gateway</h1>' : reply);
  });

  router.get('/remittances', (_request, response) => {
    response.json({
      items: [...partner.remittances.values()].filter(({ status }) => isOpenStatus(status)),
    });
  });
  router.post('/remittances/:id', json(), async (request, response) => {
    const { status } = partnerReportSchema.parse(request.body);
    response.json(await partner.reportStatus(request.params.id, status));
  });
  router.post('/inbound', async (_request, response) => {
    const { fullName, phone } = TEST_ACCOUNTS.regular;
    const reply = await partner.sendMessage({
      type: 'inbound.create',
      reference: `GB${generateCode(8)}`,
      senderName: 'Ali Ahmed Alamri',
      receiverName: fullName,
      receiverPhone: phone,
      amount: '500.00',
      currency: 'SAR',
    });
    response.json(reply);
  });

  return router;
}
