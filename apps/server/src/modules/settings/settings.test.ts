import {
  DEFAULT_SETTINGS,
  SETTING_DEFINITIONS,
  settingsEndpoints,
} from '@qamariya/contracts/settings';
import { beforeEach, describe, expect, it } from 'vitest';

import { getOperator, setUpTestServer } from '#test';

const server = setUpTestServer();
let operator;

function updateSettings(body) {
  return operator.call(settingsEndpoints.update, { body });
}

beforeEach(async () => {
  operator = await getOperator(server);
  await updateSettings(DEFAULT_SETTINGS);
});

describe('PATCH /admin/settings', () => {
  it('changes only the given settings', async () => {
    await updateSettings({ refundWindowDays: 5 });
    expect(await operator.call(settingsEndpoints.get)).toEqual({
      ...DEFAULT_SETTINGS,
      refundWindowDays: 5,
    });
  });

  it.each(Object.entries(SETTING_DEFINITIONS))(
    'refuses %s outside its bounds',
    async (key, { min, max }) => {
      for (const value of [min - 1, max + 1])
        await expect(updateSettings({ [key]: value })).rejects.toMatchObject({
          code: 'invalid_input',
        });
    }
  );

  it('refuses an unknown key', async () => {
    await expect(updateSettings({ refundWindow: 5 })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  it('refuses a remittance reminder that is not before the refund', async () => {
    await expect(updateSettings({ remittanceReminderDays: 30 })).rejects.toMatchObject({
      code: 'reminder_after_expiry',
    });
  });
});

describe('GET /company', () => {
  it('shows a changed setting to a visitor', async () => {
    await updateSettings({ withdrawalExpiryHours: 40 });
    const { settings } = await server.call(settingsEndpoints.getCompany);
    expect(settings.withdrawalExpiryHours).toBe(40);
  });

  it('omits internal controls', async () => {
    const { settings } = await server.call(settingsEndpoints.getCompany);
    expect(settings).not.toHaveProperty('depositApprovalThreshold');
  });
});

describe('PUT /admin/contacts', () => {
  const contacts = {
    phone: '8000800',
    email: '',
    address: { ar: 'كريتر، عدن', en: 'Crater, Aden' },
    hours: { ar: 'طوال اليوم', en: 'All day' },
  };

  it('saves a toll-free number typed in Arabic digits', async () => {
    await operator.call(settingsEndpoints.updateContacts, {
      body: { ...contacts, phone: '٨٠٠ ٠٨٠٠' },
    });
    expect((await server.call(settingsEndpoints.getCompany)).contacts).toEqual(contacts);
  });

  it('refuses a malformed email address', async () => {
    await expect(
      operator.call(settingsEndpoints.updateContacts, { body: { ...contacts, email: 'help@' } })
    ).rejects.toMatchObject({ message: 'Check the email address' });
  });
});
