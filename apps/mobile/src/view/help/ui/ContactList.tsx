import type { Contacts } from '@qamariya/contracts/settings';
import { formatPhone } from '@qamariya/contracts/text';
import { openURL } from 'expo-linking';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import { callPhone, copyText } from '~/shared/device';
import { useLanguage } from '~/shared/i18n';
import { ListRow, Section } from '~/shared/ui';

import { useMessages } from '../model/messages';

/** Copies the address on a phone that has no mail app. */
function composeEmail(address: string): Promise<unknown> {
  return openURL(`mailto:${address}`).catch(() => copyText(address));
}

export function ContactList({ contacts }: { contacts: Contacts }): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const { phone, email, address, hours } = contacts;

  return (
    <Section title={t('contactUs')}>
      <ListRow
        icon={Phone}
        tone="brand"
        title={formatPhone(phone)}
        subtitle={hours[language]}
        onPress={() => callPhone(phone)}
      />
      {email !== '' && (
        <ListRow
          icon={Mail}
          tone="sky"
          title={t('writeToUs')}
          subtitle={email}
          onPress={() => composeEmail(email)}
        />
      )}
      <ListRow icon={MapPin} tone="amber" title={t('headOffice')} subtitle={address[language]} />
    </Section>
  );
}
