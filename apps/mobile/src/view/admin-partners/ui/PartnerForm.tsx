import { partnerEndpoints, type PartnerRecord } from '@qamariya/contracts/partners';
import type { ReactNode } from 'react';

import { callEndpoint } from '~/shared/api';
import { FormField, FormLocalizedField, FormTextField, useZodForm } from '~/shared/form';
import { useLanguage } from '~/shared/i18n';
import { SwitchRow, useCommonMessages } from '~/shared/ui';
import { RecordForm } from '~/widget/record-editor';

import { useMessages } from '../model/messages';
import { createFormValues, type PartnerFormOutput, partnerFormSchema } from '../model/partnerForm';
import { ConnectionFields } from './ConnectionFields';
import { CountryListField } from './CountryListField';

export function PartnerForm({ partner }: { partner: PartnerRecord | undefined }): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const form = useZodForm(partnerFormSchema, createFormValues(partner));

  function savePartner(body: PartnerFormOutput): Promise<PartnerRecord> {
    return partner
      ? callEndpoint(partnerEndpoints.update, { params: { id: partner.id }, body })
      : callEndpoint(partnerEndpoints.create, { body });
  }

  return (
    <RecordForm title={partner?.name[language] ?? t('add')} form={form} onSave={savePartner}>
      <FormLocalizedField control={form.control} name="name" label={t('name')} />
      <FormTextField
        control={form.control}
        name="feeBasisPoints"
        label={common('fee')}
        hint={t('feeHint')}
        inputMode="decimal"
        trailing="%"
      />
      <FormField control={form.control} name="countries">
        {(field) => <CountryListField {...field} />}
      </FormField>
      <FormField control={form.control} name="active">
        {({ value = true, onChange }) => (
          <SwitchRow
            label={t('active')}
            description={t('activeHint')}
            value={value}
            onChange={onChange}
          />
        )}
      </FormField>
      <ConnectionFields form={form} partner={partner} />
    </RecordForm>
  );
}
