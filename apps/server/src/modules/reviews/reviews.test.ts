import { productEndpoints } from '@qamariya/contracts/catalog';
import { reportEndpoints, reportQueue, reviewEndpoints } from '@qamariya/contracts/reviews';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { runTransaction } from '#platform';
import {
  countOutcomes,
  createAccount,
  createProduct,
  deliverProduct,
  getOperator,
  placeOrder,
  runConcurrently,
  setUpTestServer,
  writeReview,
} from '#test';

import { personalData } from './personal-data';

const server = setUpTestServer();
let operator;
let trader;
let courier;
let buyer;
let product;
let order;

beforeAll(async () => {
  operator = await getOperator(server);
  courier = await createAccount(server, { roles: ['courier'] });
});

beforeEach(async () => {
  [trader, buyer] = await Promise.all([
    createAccount(server, { roles: ['trader'] }),
    createAccount(server),
  ]);
  product = await createProduct(trader, { title: `Honey ${trader.phone}`, price: 100 });
  order = await deliverProduct(product, { buyer, trader, courier });
});

const getProduct = () => server.call(productEndpoints.get, { params: { id: product.id } });

async function listReviews() {
  return (await server.call(reviewEndpoints.listForProduct, { params: { id: product.id } })).items;
}

describe('a review', () => {
  it('is public under the first name only', async () => {
    await writeReview(buyer, order, { rating: 4, text: 'Good' });
    expect(await listReviews()).toMatchObject([{ authorName: 'Salem', rating: 4, text: 'Good' }]);
  });

  it('is averaged into the ratings of the product and the shop', async () => {
    const otherBuyer = await createAccount(server);
    await writeReview(buyer, order, { rating: 4 });
    await writeReview(
      otherBuyer,
      await deliverProduct(product, { buyer: otherBuyer, trader, courier }),
      { rating: 5 }
    );
    expect(await getProduct()).toMatchObject({
      rating: 4.5,
      ratingCount: 2,
      shop: { rating: 4.5, ratingCount: 2 },
    });
  });

  it('moves a well-rated product ahead of a newer one', async () => {
    const newerProduct = await createProduct(trader);
    await writeReview(buyer, order, { rating: 5 });
    const { items } = await server.call(productEndpoints.list, {
      query: { shopId: product.shopId, sort: 'rating' },
    });
    expect(items.map(({ id }) => id)).toEqual([product.id, newerProduct.id]);
  });

  it('replaces the buyer’s review from an earlier order', async () => {
    await writeReview(buyer, order, { rating: 5 });
    await writeReview(buyer, await deliverProduct(product, { buyer, trader, courier }), {
      rating: 2,
    });
    expect(await getProduct()).toMatchObject({ rating: 2, ratingCount: 1 });
  });

  it('counts once when it is sent concurrently', async () => {
    await Promise.all(runConcurrently(5, () => writeReview(buyer, order, { rating: 3 })));
    expect(await getProduct()).toMatchObject({ rating: 3, ratingCount: 1 });
  });

  it('is refused before delivery', async () => {
    const openOrder = await placeOrder(buyer, product, { payMethod: 'cod' });
    await expect(writeReview(buyer, openOrder)).rejects.toMatchObject({
      code: 'review_before_delivery',
    });
  });

  it('is refused for another buyer’s order', async () => {
    await expect(writeReview(trader, order)).rejects.toMatchObject({ status: 404 });
  });

  it('is refused for a product that is not in the order', async () => {
    const { id: productId } = await createProduct(trader);
    await expect(writeReview(buyer, order, { productId })).rejects.toMatchObject({ status: 404 });
  });

  it('loses its text but keeps its stars when its author is erased', async () => {
    await writeReview(buyer, order, { rating: 4, text: 'From Salem' });
    await runTransaction(server.context, (tx) => personalData.eraseData(tx, buyer));
    expect(await listReviews()).toMatchObject([{ rating: 4, text: '' }]);
  });
});

describe('a reply', () => {
  async function sendReply(account) {
    await writeReview(buyer, order);
    const [{ id }] = await listReviews();
    return account.call(reviewEndpoints.reply, { params: { id }, body: { text: 'Thank you' } });
  }

  it('is shown with the review', async () => {
    await sendReply(trader);
    expect(await listReviews()).toMatchObject([{ reply: 'Thank you' }]);
  });

  it('takes the review off the unanswered list', async () => {
    await sendReply(trader);
    expect(
      await trader.call(reviewEndpoints.listReceived, { query: { filter: 'unanswered' } })
    ).toMatchObject({ items: [] });
  });

  it('is refused from another trader', async () => {
    await expect(
      sendReply(await createAccount(server, { roles: ['trader'] }))
    ).rejects.toMatchObject({ status: 404 });
  });
});

describe('a report', () => {
  function sendReport(reporter, overrides = {}) {
    const body = { target: 'product', targetId: product.id, cause: 'misleading', ...overrides };
    return reporter.call(reportEndpoints.create, { body });
  }

  async function reportReview(text) {
    await writeReview(buyer, order, { rating: 1, text });
    const [review] = await listReviews();
    await sendReport(trader, { target: 'review', targetId: review.id, cause: 'offensive' });
  }

  async function listOpenCases() {
    return (await operator.call(reportQueue.list, { query: { q: product.title } })).items;
  }

  async function callFirstCase(endpoint, body) {
    const [{ id }] = await listOpenCases();
    return operator.call(endpoint, { params: { id }, body });
  }

  it('is queued once however often it is sent', async () => {
    await Promise.all(runConcurrently(3, () => sendReport(buyer)));
    expect(await listOpenCases()).toMatchObject([{ subtitle: 'Product · Fake or misleading' }]);
  });

  it('is limited to 20 a day', async () => {
    expect(await countOutcomes(runConcurrently(21, () => sendReport(buyer)))).toEqual({
      ok: 20,
      rate_limited: 1,
    });
  });

  it('needs a note for an unlisted cause', async () => {
    await expect(sendReport(buyer, { cause: 'other' })).rejects.toThrow('Tell us what is wrong');
  });

  it('is refused from the publisher', async () => {
    await expect(sendReport(trader)).rejects.toMatchObject({ code: 'own_content' });
  });

  it('is not decided by its reporter', async () => {
    await sendReport(operator);
    await expect(callFirstCase(reportQueue.approve)).rejects.toMatchObject({ code: 'own_case' });
  });

  it('keeps the product when rejected', async () => {
    await sendReport(buyer);
    await callFirstCase(reportQueue.reject, { reason: 'It is genuine' });
    expect(await getProduct()).toMatchObject({ active: true });
  });

  it('removes the product when approved', async () => {
    await sendReport(buyer);
    await callFirstCase(reportQueue.approve);
    await expect(getProduct()).rejects.toMatchObject({ status: 404 });
  });

  it('stops the trader from restoring the removed product', async () => {
    await sendReport(buyer);
    await callFirstCase(reportQueue.approve);
    await expect(
      trader.call(productEndpoints.update, { params: { id: product.id }, body: { active: true } })
    ).rejects.toMatchObject({
      code: 'product_removed',
    });
  });

  it('closes the other reports of its target when approved', async () => {
    await sendReport(buyer);
    await sendReport(courier);
    await callFirstCase(reportQueue.approve);
    expect(await listOpenCases()).toEqual([]);
  });

  it('takes a removed review out of the list and the ratings', async () => {
    await reportReview('An insult');
    await callFirstCase(reportQueue.approve);
    expect(await listReviews()).toEqual([]);
    expect(await getProduct()).toMatchObject({ rating: null, shop: { rating: null } });
  });

  it('stops the author from rewriting the removed review', async () => {
    await reportReview('An insult');
    await callFirstCase(reportQueue.approve);
    await expect(writeReview(buyer, order)).rejects.toMatchObject({ code: 'review_removed' });
  });

  it('shows operators the text that was reported, despite a later edit', async () => {
    await reportReview('An insult');
    await writeReview(buyer, order, { text: 'Polite' });
    expect(await callFirstCase(reportQueue.get)).toMatchObject({
      details: { review: { text: 'An insult' } },
    });
  });
});
