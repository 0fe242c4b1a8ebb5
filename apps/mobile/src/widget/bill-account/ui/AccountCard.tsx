import Bookmark from 'lucide-react-native/icons/bookmark';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useErrorMessage } from '~/shared/query';
import {
  Amount,
  Badge,
  Button,
  Card,
  DetailRow,
  ErrorText,
  IconButton,
  Skeleton,
  useCommonMessages,
} from '~/shared/ui';

import { type BillAccount, findSavedNumber, useSavedNumbers } from '../model/billAccount';
import { useMessages } from '../model/messages';
import type { Inquiry } from '../model/useInquiry';
import { AccountRow } from './AccountRow';
import { SaveNumberSheet } from './SaveNumberSheet';

function InquiryError({ inquiry }: { inquiry: Inquiry }): ReactNode {
  const common = useCommonMessages();
  const message = useErrorMessage(inquiry.error);
  const canRetry = !inquiry.isUnknownAccount;
  return (
    <View className="flex-row items-center gap-2">
      <ErrorText tone={canRetry ? 'amber' : 'ruby'} className="flex-1">
        {message ?? ''}
      </ErrorText>
      {canRetry && (
        <Button label={common('retry')} variant="neutral" compact onPress={inquiry.refetch} />
      )}
    </View>
  );
}

function InquiryResult({ inquiry }: { inquiry: Inquiry }): ReactNode {
  const t = useMessages();
  if (inquiry.isLoading) {
    return (
      <DetailRow label={t('asking')}>
        <Skeleton className="my-1 h-4 w-20 rounded-full" />
      </DetailRow>
    );
  }
  if (!inquiry.summary) return inquiry.error && <InquiryError inquiry={inquiry} />;

  const { amountDue, balance } = inquiry.summary;
  return (
    <>
      {amountDue !== null && (
        <DetailRow label={t('amountDue')} emphasized>
          {amountDue > 0 ? (
            <Amount amount={amountDue} />
          ) : (
            <Badge label={t('nothingDue')} tone="brand" />
          )}
        </DetailRow>
      )}
      {balance !== null && (
        <DetailRow label={t('lineBalance')}>
          <Amount amount={balance} />
        </DetailRow>
      )}
    </>
  );
}

/** The number being paid, with what its provider says about it. */
export function AccountCard({
  account,
  inquiry,
}: {
  account: BillAccount;
  inquiry: Inquiry;
}): ReactNode {
  const t = useMessages();
  const [isSaving, setIsSaving] = useState(false);
  const savedNumber = findSavedNumber(useSavedNumbers(), account);

  return (
    <Card>
      <View className="-mt-2">
        <AccountRow
          account={account}
          label={savedNumber?.label}
          trailing={
            <IconButton
              icon={Bookmark}
              tone="brand"
              background="brand"
              filled={savedNumber !== undefined}
              label={savedNumber ? t('editNumber', { label: savedNumber.label }) : t('saveNumber')}
              onPress={() => setIsSaving(true)}
            />
          }
        />
      </View>
      <InquiryResult inquiry={inquiry} />
      {isSaving && (
        <SaveNumberSheet
          account={account}
          savedNumber={savedNumber}
          onClose={() => setIsSaving(false)}
        />
      )}
    </Card>
  );
}
