import { settingsEndpoints, settingsRefusals } from '@qamariya/contracts/settings';

import { recordAudit } from '#modules/audit';
import { defineRoute, type Route, runTransaction } from '#platform';

import { findContacts, saveContacts } from './contacts';
import { getSettings, updateSettings } from './settings';

export const routes: Route[] = [
  defineRoute(settingsEndpoints.getCompany, async ({ context: { db } }) => {
    const [contacts, settings] = await Promise.all([findContacts(db), getSettings(db)]);
    // Parsing strips the settings that the response does not declare.
    return settingsEndpoints.getCompany.response.parse({ contacts, settings });
  }),
  defineRoute(settingsEndpoints.updateContacts, ({ context, session, body }) =>
    runTransaction(context, async (tx) => {
      await saveContacts(tx, body);
      recordAudit(tx, {
        operatorId: session.userId,
        action: 'contacts.update',
        summary: { en: 'Changed the company’s contacts', ar: 'تعديل بيانات التواصل' },
        detail: [body.phone, body.email].filter(Boolean).join(', '),
      });
      return body;
    })
  ),
  defineRoute(settingsEndpoints.get, ({ context }) => getSettings(context.db)),
  defineRoute(settingsEndpoints.update, async ({ context, session, body }) => {
    const newSettings = { ...(await getSettings(context.db)), ...body };
    if (newSettings.remittanceReminderDays >= newSettings.remittanceExpiryDays)
      throw settingsRefusals.reminderAfterExpiry();
    await updateSettings(context, session.userId, body);
    return newSettings;
  }),
];
