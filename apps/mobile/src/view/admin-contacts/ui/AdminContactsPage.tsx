import { EMPTY_TEXT } from '@qamariya/contracts/language';
import { type Contacts, contactsSchema, settingsEndpoints } from '@qamariya/contracts/settings';
import type { ReactNode } from 'react';

import { useEndpointMutation, useEndpointQuery } from '~/shared/api';
import { FormLocalizedField, FormTextField, useZodForm } from '~/shared/form';
import { goBack } from '~/shared/lib';
import { FormLoader, SubmitFooter } from '~/shared/query';
import { Screen, showToast, Text, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';

const EMPTY_CONTACTS: Contacts = { phone: '', email: '', address: EMPTY_TEXT, hours: EMPTY_TEXT };

function ContactsForm({ contacts }: { contacts: Contacts }): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const { control, formState, handleSubmit } = useZodForm(contactsSchema, contacts);
  const save = useEndpointMutation(settingsEndpoints.updateContacts, {
    onSuccess: () => showToast(common('saved')),
    onDone: () => goBack('/admin/settings'),
  });

  return (
    <Screen
      title={t('contacts')}
      hasUnsavedInput={formState.isDirty}
      footer={
        <SubmitFooter
          label={common('save')}
          action={save}
          onPress={handleSubmit((body) => save.mutate({ body }))}
        />
      }>
      <Text tone="muted">{t('contactsHint')}</Text>
      <FormTextField control={control} name="phone" label={common('phone')} inputMode="tel" />
      <FormTextField
        control={control}
        name="email"
        label={t('email')}
        inputMode="email"
        autoCapitalize="none"
      />
      <FormLocalizedField control={control} name="address" label={t('address')} />
      <FormLocalizedField control={control} name="hours" label={t('openingHours')} />
    </Screen>
  );
}

export function AdminContactsPage(): ReactNode {
  const t = useMessages();
  const company = useEndpointQuery(settingsEndpoints.getCompany, {}, { persist: true });
  return (
    <FormLoader title={t('contacts')} query={company}>
      {({ contacts }) => <ContactsForm contacts={contacts ?? EMPTY_CONTACTS} />}
    </FormLoader>
  );
}
