import { saveContacts } from '@qamariya/server/modules/settings';

import type { DevServer } from '../dev-server';

export function loadCompany({ context }: DevServer): Promise<void> {
  return saveContacts(context.db, {
    phone: '+9671200000',
    email: 'help@qamariya.example',
    address: { ar: 'شارع الزبيري، أمانة العاصمة', en: 'Al Zubairi Street, Sana’a City' },
    hours: {
      ar: 'السبت إلى الخميس، من 8 صباحاً إلى 9 مساءً',
      en: 'Saturday to Thursday, 8:00 to 21:00',
    },
  });
}
