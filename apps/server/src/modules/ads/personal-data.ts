import { isolateText } from '@qamariya/contracts/language';
import { eq } from 'drizzle-orm';

import type { PersonalDataPolicy } from '#platform';
import { ads, advertisers, adViews } from '#schema/ads';

import { listOpenAds } from './ad-rows';
import { findCompany } from './companies';

export const personalData: PersonalDataPolicy = {
  name: 'ads',
  tables: [advertisers, ads, adViews],
  exportData: async (executor, user) => ({
    company: await findCompany(executor, user.id),
    ads: await executor.select().from(ads).where(eq(ads.advertiserId, user.id)),
    views: await executor.select().from(adViews).where(eq(adViews.userId, user.id)),
  }),
  async listClosureBlockers(tx, user) {
    return (await listOpenAds(tx, user.id)).map(({ id, title }) => ({
      code: 'open_ad',
      text: {
        en: `Stop your ad “${isolateText(title, 'en')}”`,
        ar: `أوقف إعلانك «${isolateText(title, 'ar')}»`,
      },
      path: `/ads/${id}`,
    }));
  },
  async eraseData(tx, user) {
    await tx.delete(advertisers).where(eq(advertisers.userId, user.id));
    await tx.delete(adViews).where(eq(adViews.userId, user.id));
    await tx
      .update(ads)
      .set({ companyName: '', title: '', foldedText: '', imageRef: null, reason: null })
      .where(eq(ads.advertiserId, user.id));
  },
};
