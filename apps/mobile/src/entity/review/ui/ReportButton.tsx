import {
  REPORT_CAUSE_NAMES,
  REPORT_CAUSES,
  reportEndpoints,
  type ReportTarget,
} from '@qamariya/contracts/reviews';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';

import { useEndpointMutation } from '~/shared/api';
import { FormField, FormTextField, useZodForm } from '~/shared/form';
import { useLanguage } from '~/shared/i18n';
import { useSignedInAction } from '~/shared/lib';
import { SubmitFooter } from '~/shared/query';
import {
  Button,
  ChipGroup,
  FieldFrame,
  IconButton,
  Sheet,
  showToast,
  useGuardedClose,
} from '~/shared/ui';

import { useReportMessages } from '../model/messages';

interface ReportSubject {
  target: ReportTarget;
  targetId: string;
}

function ReportSheet({
  subject,
  onClose,
}: {
  subject: ReportSubject;
  onClose: () => void;
}): ReactNode {
  const t = useReportMessages();
  const language = useLanguage();
  const form = useZodForm(reportEndpoints.create.body, { ...subject, note: '' });
  const closeSheet = useGuardedClose(form.formState.dirtyFields.note === true, onClose);
  const report = useEndpointMutation(reportEndpoints.create, {
    onSuccess: () => showToast(t('sent')),
    onDone: onClose,
  });
  const submitReport = form.handleSubmit((body) => report.mutate({ body }));
  const causes = REPORT_CAUSES.map((value) => ({
    value,
    label: REPORT_CAUSE_NAMES[value][language],
  }));

  return (
    <Sheet
      title={t(subject.target)}
      subtitle={t('privacy')}
      onClose={closeSheet}
      footer={<SubmitFooter label={t('send')} action={report} onPress={submitReport} />}>
      <FormField control={form.control} name="cause">
        {({ error, ...field }) => (
          <FieldFrame label={t('cause')} error={error}>
            <ChipGroup {...field} label={t('cause')} options={causes} />
          </FieldFrame>
        )}
      </FormField>
      <FormTextField control={form.control} name="note" label={t('note')} multiline />
    </Sheet>
  );
}

export function ReportButton(subject: ReportSubject): ReactNode {
  const t = useReportMessages();
  // The subject is kept in state, because a list may recycle this row while the sheet is open.
  const [openSubject, setOpenSubject] = useState<ReportSubject>();
  const onPress = useSignedInAction(() => setOpenSubject(subject));
  const button = { icon: Flag, label: t(subject.target), onPress };

  return (
    <>
      {subject.target === 'product' ? (
        <Button {...button} variant="neutral" compact />
      ) : (
        <IconButton {...button} size={16} tone="muted" background="none" />
      )}
      {openSubject && (
        <ReportSheet subject={openSubject} onClose={() => setOpenSubject(undefined)} />
      )}
    </>
  );
}
