import { adEndpoints, type Company, companyInputSchema } from '@qamariya/contracts/ads';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';

import { useAdMessages } from '~/entity/ad';
import { setEndpointData, useEndpointMutation } from '~/shared/api';
import { FormField, FormTextField, GovernorateField, useZodForm } from '~/shared/form';
import { goBack } from '~/shared/lib';
import { SubmitFooter } from '~/shared/query';
import { Card, Icon, Screen, Text, useCommonMessages, useGuardedClose } from '~/shared/ui';

import { useMessages } from '../model/messages';

interface CompanyScreenProps {
  /** The company to edit. Without it, the screen registers one. */
  company?: Company;
  onClose?: () => void;
}

export function CompanyScreen({ company, onClose }: CompanyScreenProps): ReactNode {
  const t = useMessages();
  const adText = useAdMessages();
  const common = useCommonMessages();
  const { control, formState, handleSubmit } = useZodForm(
    companyInputSchema,
    company ?? { name: '', registrationNumber: '' }
  );
  const { isDirty } = formState;
  const save = useEndpointMutation(adEndpoints.saveCompany, {
    onSuccess(savedCompany) {
      setEndpointData(adEndpoints.getCompany, {}, { company: savedCompany, isSuspended: false });
      onClose?.();
    },
  });

  const handleBack = useGuardedClose(isDirty, onClose ?? goBack);

  return (
    <Screen
      title={t(company ? 'company' : 'title')}
      onBack={handleBack}
      footer={
        <SubmitFooter
          label={company ? common('save') : t('register')}
          action={save}
          onPress={handleSubmit((body) => save.mutate({ body }))}
        />
      }>
      {!company && (
        <Card tone="amber">
          <Icon icon={Megaphone} size={28} tone="amber" />
          <Text variant="heading">{t('invitationTitle')}</Text>
          <Text variant="small" tone="muted">
            {t('invitationMessage')}
          </Text>
        </Card>
      )}
      <FormTextField
        control={control}
        name="name"
        label={adText('companyName')}
        hint={t('companyNameHint')}
      />
      <FormTextField
        control={control}
        name="registrationNumber"
        label={adText('registrationNumber')}
        keyboardType="numbers-and-punctuation"
      />
      <FormField control={control} name="governorate">
        {(field) => <GovernorateField {...field} />}
      </FormField>
    </Screen>
  );
}
