import { type SavedNumber, savedNumberEndpoints } from '@qamariya/contracts/billing';
import type { ReactNode } from 'react';

import { formatAccountNo } from '~/entity/provider';
import { useEndpointMutation } from '~/shared/api';
import { FormTextField, useZodForm } from '~/shared/form';
import { ErrorBanner, SubmitFooter } from '~/shared/query';
import { Button, Sheet, useCommonMessages } from '~/shared/ui';

import type { BillAccount } from '../model/billAccount';
import { useMessages } from '../model/messages';

interface SaveNumberSheetProps {
  account: BillAccount;
  savedNumber: SavedNumber | undefined;
  onClose: () => void;
}

export function SaveNumberSheet({
  account,
  savedNumber,
  onClose,
}: SaveNumberSheetProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const saving = useEndpointMutation(savedNumberEndpoints.save, { onDone: onClose });
  const removal = useEndpointMutation(savedNumberEndpoints.remove, { onDone: onClose });
  const form = useZodForm(savedNumberEndpoints.save.body, {
    provider: account.provider.id,
    accountNo: account.accountNo,
    label: savedNumber?.label ?? '',
  });
  const submitLabel = form.handleSubmit((body) => saving.mutate({ body }));

  return (
    <Sheet
      title={savedNumber ? t('editNumber', { label: savedNumber.label }) : t('saveNumber')}
      subtitle={formatAccountNo(account.accountNo)}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={removal.error} />
          <SubmitFooter label={common('save')} action={saving} onPress={submitLabel} />
          {savedNumber && (
            <Button
              label={common('remove')}
              variant="danger"
              loading={removal.isPending}
              onPress={() => removal.mutate({ params: { id: savedNumber.id } })}
            />
          )}
        </>
      }>
      <FormTextField
        control={form.control}
        name="label"
        label={t('numberName')}
        hint={t('numberNameHint')}
        onSubmitEditing={() => void submitLabel()}
      />
    </Sheet>
  );
}
