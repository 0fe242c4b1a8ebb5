import type { QueueCase } from '@qamariya/contracts/queues';
import {
  VERIFICATION_ITEM_NAMES,
  VERIFICATION_ITEMS,
  verificationEndpoints,
} from '@qamariya/contracts/verification';
import type { ReactNode } from 'react';

import { useEndpointMutation } from '~/shared/api';
import { FormField, FormTextField, useZodForm } from '~/shared/form';
import { useLanguage } from '~/shared/i18n';
import { SubmitFooter } from '~/shared/query';
import {
  ChipGroup,
  FieldFrame,
  Sheet,
  showToast,
  useCommonMessages,
  useGuardedClose,
} from '~/shared/ui';

import { useMessages } from '../model/messages';

interface RequestItemSheetProps {
  reviewCase: QueueCase;
  onRequested: () => void;
  onClose: () => void;
}

export function RequestItemSheet({
  reviewCase: { id, version },
  onRequested,
  onClose,
}: RequestItemSheetProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const form = useZodForm(verificationEndpoints.requestItem.body, { reason: '' });
  const closeSheet = useGuardedClose(form.formState.dirtyFields.reason === true, onClose);
  const request = useEndpointMutation(verificationEndpoints.requestItem, {
    onSuccess: () => showToast(t('requestSent')),
    onDone: onRequested,
  });
  const submitRequest = form.handleSubmit((values) =>
    request.mutate({ params: { id }, body: { ...values, version } })
  );
  const options = VERIFICATION_ITEMS.map((value) => ({
    value,
    label: VERIFICATION_ITEM_NAMES[value][language],
  }));

  return (
    <Sheet
      title={t('askAgain')}
      onClose={closeSheet}
      footer={<SubmitFooter label={t('sendRequest')} action={request} onPress={submitRequest} />}>
      <FormField control={form.control} name="item">
        {({ error, ...field }) => (
          <FieldFrame label={t('item')} error={error}>
            <ChipGroup {...field} label={t('item')} options={options} />
          </FieldFrame>
        )}
      </FormField>
      <FormTextField
        control={form.control}
        name="reason"
        label={common('reason')}
        hint={t('reasonHint')}
        multiline
      />
    </Sheet>
  );
}
