import { matchAccountNo, type Provider, type SavedNumber } from '@qamariya/contracts/billing';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useSessionUser } from '~/shared/session';
import { IconButton, Section } from '~/shared/ui';

import { type BillAccount, findSavedNumber } from '../model/billAccount';
import { useMessages } from '../model/messages';
import { AccountRow } from './AccountRow';
import { SaveNumberSheet } from './SaveNumberSheet';

interface SavedNumberListProps {
  providers: Provider[];
  savedNumbers: SavedNumber[];
  onSelect: (account: BillAccount) => void;
}

function findOwnAccount(providers: Provider[], phone: string): BillAccount | undefined {
  for (const provider of providers) {
    const accountNo = matchAccountNo(provider, phone);
    if (accountNo) return { provider, accountNo };
  }
  return undefined;
}

export function SavedNumberList({
  providers,
  savedNumbers,
  onSelect,
}: SavedNumberListProps): ReactNode {
  const t = useMessages();
  const [editedAccount, setEditedAccount] = useState<BillAccount>();
  const ownAccount = findOwnAccount(providers, useSessionUser()?.phone ?? '');
  const savedAccounts = savedNumbers.flatMap((saved) => {
    const provider = providers.find(({ id }) => id === saved.provider);
    return provider ? [{ ...saved, provider }] : [];
  });
  if (!ownAccount && savedAccounts.length === 0) return null;

  return (
    <Section title={t('savedNumbers')}>
      {ownAccount && !findSavedNumber(savedNumbers, ownAccount) && (
        <AccountRow
          account={ownAccount}
          label={t('myNumber')}
          onPress={() => onSelect(ownAccount)}
        />
      )}
      {savedAccounts.map((account) => (
        <View key={account.id} className="flex-row items-center gap-2">
          <View className="flex-1">
            <AccountRow account={account} label={account.label} onPress={() => onSelect(account)} />
          </View>
          <IconButton
            icon={Pencil}
            size={18}
            tone="muted"
            background="none"
            label={t('editNumber', { label: account.label })}
            onPress={() => setEditedAccount(account)}
          />
        </View>
      ))}
      {editedAccount && (
        <SaveNumberSheet
          account={editedAccount}
          savedNumber={findSavedNumber(savedNumbers, editedAccount)}
          onClose={() => setEditedAccount(undefined)}
        />
      )}
    </Section>
  );
}
