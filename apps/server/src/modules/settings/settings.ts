import {
  DEFAULT_SETTINGS,
  formatSettingValue,
  SETTING_DEFINITIONS,
  type SettingKey,
  type Settings,
} from '@qamariya/contracts/settings';

import { recordAudit } from '#modules/audit';
import { type Context, defineCachedQuery, type Executor, runTransaction } from '#platform';
import { settings } from '#schema/settings';

const cachedSettings = defineCachedQuery(async (executor): Promise<Settings> => {
  const rows = await executor.select().from(settings);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map(({ key, value }) => [key, value])) };
});

export function getSettings(executor: Executor): Promise<Settings> {
  return cachedSettings.get(executor);
}

export async function updateSettings(
  context: Context,
  operatorId: string,
  changes: Partial<Settings>
): Promise<void> {
  await runTransaction(context, async (tx) => {
    const oldSettings = await getSettings(tx);
    for (const [key, value] of Object.entries(changes) as [SettingKey, number][]) {
      const { label } = SETTING_DEFINITIONS[key];
      tx.defer(
        tx
          .insert(settings)
          .values({ key, value })
          .onConflictDoUpdate({ target: settings.key, set: { value } })
      );
      recordAudit(tx, {
        operatorId,
        action: 'settings.update',
        summary: { en: `Changed a setting: ${label.en}`, ar: `تعديل إعداد: ${label.ar}` },
        refId: key,
        detail: `${formatSettingValue(key, oldSettings[key])} → ${formatSettingValue(key, value)}`,
      });
    }
  });
  cachedSettings.invalidate(context.db);
}
