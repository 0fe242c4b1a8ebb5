import { cashDeskEndpoints, type TellerReceipt } from '@qamariya/contracts/cash-desk';
import { buildPath } from '@qamariya/contracts/http';
import { router, useLocalSearchParams } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import Printer from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useEndpointMutation, useEndpointQuery } from '~/shared/api';
import { ReasonSheet } from '~/shared/form';
import { useFormatters } from '~/shared/i18n';
import { QueryView } from '~/shared/query';
import { Banner, ListRow, Screen, useCommonMessages } from '~/shared/ui';
import { printSlip, TELLER_RECEIPT_PATH, useTellerReceipt } from '~/widget/cash-desk';
import { ReceiptScreen } from '~/widget/receipt';

import { useMessages } from '../model/messages';

function replaceReceipt({ id }: { id: string }): void {
  router.replace(buildPath(TELLER_RECEIPT_PATH, { id }));
}

function ReversalRow({ depositId }: { depositId: string }): ReactNode {
  const t = useMessages();
  const [isOpen, setIsOpen] = useState(false);
  const reversal = useEndpointMutation(cashDeskEndpoints.requestReversal, {
    onDone: replaceReceipt,
  });

  return (
    <>
      <ListRow icon={Undo} tone="ruby" title={t('reverse')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ReasonSheet
          title={t('reverse')}
          hint={t('reversalHint')}
          confirmLabel={t('requestReversal')}
          action={reversal}
          onSubmit={(reason) => reversal.mutate({ params: { id: depositId }, body: { reason } })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function TellerReceiptScreen({ operation }: { operation: TellerReceipt }): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const { formatMoney } = useFormatters();
  const receipt = useTellerReceipt(operation);
  const { id, amount, currency, actions, payeeId, depositId, reversalId } = operation;
  const relatedId = depositId ?? reversalId;

  function printReceipt(): Promise<void> {
    return printSlip({
      companyName: common('appName'),
      title: receipt.title,
      rows: [{ label: common('amount'), value: formatMoney(amount, currency) }, ...receipt.rows],
      signatureLabel: t('customerSignature'),
    });
  }

  return (
    <ReceiptScreen
      receipt={receipt}
      highlight={
        actions.includes('approve') && <Banner tone="amber" message={t('awaitingSecondOperator')} />
      }>
      <View className="rounded-3xl bg-white px-4 py-1.5">
        <ListRow icon={Printer} title={t('print')} onPress={printReceipt} />
        {payeeId && <ListRow icon={IdCard} title={payeeId.number} subtitle={t('fullIdHint')} />}
        {actions.includes('reverse') && <ReversalRow depositId={id} />}
        {relatedId !== null && (
          <ListRow
            icon={ReceiptText}
            title={t(depositId ? 'openDeposit' : 'openReversal')}
            onPress={() => replaceReceipt({ id: relatedId })}
          />
        )}
      </View>
    </ReceiptScreen>
  );
}

export function TellerReceiptPage(): ReactNode {
  const t = useMessages();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEndpointQuery(cashDeskEndpoints.getReceipt, { params: { id } });

  if (query.data) return <TellerReceiptScreen operation={query.data} />;
  return (
    <Screen title={t('receipt')}>
      <QueryView query={query} />
    </Screen>
  );
}
