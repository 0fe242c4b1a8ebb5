import {
  ATTEMPT_REASON_TEXTS,
  ATTEMPT_REASONS,
  attemptInputSchema,
  requiresReturn,
} from '@qamariya/contracts/delivery';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useJobReport } from '~/entity/courier';
import { FormField, FormTextField, useZodForm } from '~/shared/form';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { ErrorBanner } from '~/shared/query';
import { Banner, Button, ChipGroup, FieldFrame, Sheet, useGuardedClose } from '~/shared/ui';

import { useActionMessages } from '../model/messages';
import { listRetryTimes } from '../model/retryTimes';
import type { JobSheetProps } from '../model/types';

export function AttemptSheet({ job, onClose }: JobSheetProps): ReactNode {
  const t = useActionMessages();
  const language = useLanguage();
  const { formatRecent } = useFormatters();
  const [retryTimes] = useState(() => listRetryTimes(new Date()));
  const form = useZodForm(attemptInputSchema, { note: '', nextAttemptAt: retryTimes[0] });
  const closeSheet = useGuardedClose(form.formState.dirtyFields.note === true, onClose);
  const reason = useWatch({ control: form.control, name: 'reason' });
  const isFinal = requiresReturn([...job.attempts, { reason }]);
  const attempt = useJobReport(onClose);

  const submitAttempt = form.handleSubmit((values) => {
    const nextAttemptAt = isFinal ? undefined : values.nextAttemptAt?.toISOString();
    attempt.mutate({
      job,
      report: { action: 'record_attempt', body: { ...values, nextAttemptAt } },
    });
  });

  return (
    <Sheet
      title={t('failed')}
      onClose={closeSheet}
      footer={
        <>
          <ErrorBanner error={attempt.error} />
          <Button label={t('saveAttempt')} loading={attempt.isPending} onPress={submitAttempt} />
        </>
      }>
      <FormField control={form.control} name="reason">
        {({ error, ...field }) => (
          <FieldFrame label={t('whatHappened')} error={error}>
            <ChipGroup
              {...field}
              label={t('whatHappened')}
              options={ATTEMPT_REASONS.map((value) => ({
                value,
                label: ATTEMPT_REASON_TEXTS[value][language],
              }))}
            />
          </FieldFrame>
        )}
      </FormField>
      {isFinal ? (
        <Banner tone="amber" icon={Undo} message={t('finalAttempt')} />
      ) : (
        <FormField control={form.control} name="nextAttemptAt">
          {(field) => (
            <FieldFrame label={t('newTime')}>
              <ChipGroup
                {...field}
                label={t('newTime')}
                options={retryTimes.map((value) => ({ value, label: formatRecent(value) }))}
              />
            </FieldFrame>
          )}
        </FormField>
      )}
      <FormTextField control={form.control} name="note" label={t('note')} />
    </Sheet>
  );
}
