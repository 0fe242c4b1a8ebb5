import { CLOSED_ACCOUNT_NAME } from '@qamariya/contracts/identity';
import { eq, inArray } from 'drizzle-orm';

import type { PersonalDataPolicy, Transaction } from '#platform';
import { streamRows } from '#platform';
import { favourites, products, productSearch, shops } from '#schema/catalog';

import { ownProductColumns, selectShopId } from './columns';
import { pruneVocabulary } from './search/indexing';
import { findOwnShop, type ShopRow } from './shops';

/** Orders refer to the shop and its products, so their rows stay, closed and without contact details. */
async function eraseShop(tx: Transaction, shop: ShopRow): Promise<void> {
  const isShopProduct = eq(products.shopId, shop.id);
  await tx
    .update(products)
    .set({ active: false, description: '', photos: [] })
    .where(isShopProduct);
  await tx
    .delete(productSearch)
    .where(
      inArray(
        productSearch.productId,
        tx.select({ id: products.id }).from(products).where(isShopProduct)
      )
    );
  await tx
    .update(shops)
    .set({
      status: 'rejected',
      reason: null,
      name: CLOSED_ACCOUNT_NAME.ar,
      nameVector: '',
      description: '',
      logoRef: null,
      district: '',
      landmark: '',
      phone: '',
    })
    .where(eq(shops.id, shop.id));
  await pruneVocabulary(tx, shop.name);
}

export const personalData: PersonalDataPolicy = {
  name: 'catalog',
  tables: [shops, products, favourites],

  async exportData(executor, user) {
    return {
      shop: await findOwnShop(executor, user.id),
      products: streamRows(
        executor.select(ownProductColumns).from(products),
        { id: products.id },
        eq(products.shopId, selectShopId(user.id))
      ),
      favourites: await executor
        .select({ productId: products.id, title: products.title })
        .from(favourites)
        .innerJoin(products, eq(products.id, favourites.productId))
        .where(eq(favourites.userId, user.id)),
    };
  },

  async eraseData(tx, user) {
    await tx.delete(favourites).where(eq(favourites.userId, user.id));
    const shop = await findOwnShop(tx, user.id);
    if (shop) await eraseShop(tx, shop);
  },
};
