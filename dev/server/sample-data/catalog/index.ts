import {
  categoryEndpoints,
  productEndpoints,
  shopEndpoints,
  shopQueue,
} from '@qamariya/contracts/catalog';
import { mediaEndpoints } from '@qamariya/contracts/media';
import { DAY_MS, HOUR_MS } from '@qamariya/contracts/time';

import { createAccount, type DevAccount } from '../../accounts';
import type { DevServer } from '../../dev-server';
import { drawPicture } from '../../pictures';
import { CATEGORY_NAMES } from '../../reference-data/categories';
import type { People } from '../people';
import { APPROVED_SHOPS, PENDING_SHOPS } from './shops';
import type { SampleProduct, SampleShop } from './types';

const BACKGROUNDS = ['#FBEFD0', '#F0E4D8', '#E4ECF7', '#FBE5E3', '#E1F1EA', '#EEE8F6'];
const PICTURE_EDGE = 480;

interface Listing {
  owner: DevAccount;
  product: SampleProduct;
  categoryId: string | undefined;
  /** The product's index in its category. */
  index: number;
}

async function uploadPicture(owner: DevAccount, icon: string, colorIndex: number): Promise<string> {
  const background = BACKGROUNDS[colorIndex % BACKGROUNDS.length] ?? '';
  const file = await drawPicture(icon, { background, width: PICTURE_EDGE, height: PICTURE_EDGE });
  return (await owner.call(mediaEndpoints.uploadPhoto, { file })).id;
}

/** Applies for `shop` as a new account, or edits the shop that the test trader already has. */
async function submitShop(
  server: DevServer,
  people: People,
  shop: SampleShop
): Promise<{ owner: DevAccount; id: string }> {
  const { ownerName, icon, products: _products, ...details } = shop;
  const owner = ownerName ? await createAccount(server, { fullName: ownerName }) : people.trader;
  const body = { ...details, phone: owner.phone, logoRef: await uploadPicture(owner, icon, 0) };
  const { id } = await owner.call(ownerName ? shopEndpoints.apply : shopEndpoints.update, { body });
  return { owner, id };
}

async function openShop(server: DevServer, people: People, shop: SampleShop): Promise<Listing[]> {
  const { owner, id } = await submitShop(server, people, shop);
  if (shop.ownerName) await people.operator.call(shopQueue.approve, { params: { id } });

  const { items: categories } = await server.call(categoryEndpoints.list);
  return Object.entries(shop.products).flatMap(([key, products]) => {
    const { en } = CATEGORY_NAMES[key as keyof typeof CATEGORY_NAMES];
    const categoryId = categories.find(({ name }) => name.en === en)?.id;
    return products.map((product, index) => ({ owner, product, categoryId, index }));
  });
}

async function createProducts(listings: Listing[]): Promise<void> {
  const photosByListing = await Promise.all(
    listings.map(({ owner, product }, listingIndex) =>
      Promise.all(product.icons.map((icon) => uploadPicture(owner, icon, listingIndex)))
    )
  );
  // The store lists the newest first, so the first listing is created last.
  for (const [listingIndex, { owner, product, categoryId }] of [
    ...listings.entries(),
  ].toReversed()) {
    const options = Object.entries(product.options ?? {}).map(([name, price]) => ({
      name,
      price,
      stock: product.stock,
    }));
    await owner.call(productEndpoints.create, {
      body: { ...product, categoryId, options, photos: photosByListing[listingIndex] },
    });
  }
}

export async function loadCatalog(server: DevServer, people: People): Promise<void> {
  await server.clock.runInPast(40 * DAY_MS, async () => {
    const listings = await Promise.all(
      APPROVED_SHOPS.map((shop) => openShop(server, people, shop))
    );
    // Sorting by index interleaves the categories.
    await createProducts(listings.flat().toSorted((first, second) => first.index - second.index));
  });
  await server.clock.runInPast(5 * HOUR_MS, () =>
    Promise.all(PENDING_SHOPS.map((shop) => submitShop(server, people, shop)))
  );
}
