import {
  type Branch,
  branchEndpoints,
  type BranchInput,
  branchInputSchema,
} from '@qamariya/contracts/branches';
import { GOVERNORATE_NAMES } from '@qamariya/contracts/geography';
import { EMPTY_TEXT } from '@qamariya/contracts/language';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';

import { callEndpoint, useEndpointQuery } from '~/shared/api';
import { FormField, FormLocalizedField, GovernorateField, useZodForm } from '~/shared/form';
import { defineMessages, useLanguage } from '~/shared/i18n';
import { SwitchRow } from '~/shared/ui';
import { RecordEditor, RecordForm } from '~/widget/record-editor';

const useMessages = defineMessages({
  title: { en: 'Branches', ar: 'الفروع' },
  add: { en: 'Add a branch', ar: 'إضافة فرع' },
  name: { en: 'Name', ar: 'الاسم' },
  address: { en: 'Address', ar: 'العنوان' },
  hours: { en: 'Opening hours', ar: 'أوقات الدوام' },
  active: { en: 'Open', ar: 'الفرع يعمل' },
  activeHint: {
    en: 'A closed branch is hidden from customers and takes no cash. Empty its tills first.',
    ar: 'الفرع المغلق لا يظهر للعملاء ولا يقبل نقداً. ورّد ما في صناديقه أولاً.',
  },
});

const NEW_BRANCH = { name: EMPTY_TEXT, address: EMPTY_TEXT, hours: EMPTY_TEXT, active: true };

function BranchForm({ branch }: { branch: Branch | undefined }): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const form = useZodForm(branchInputSchema, branch ?? NEW_BRANCH);

  function saveBranch(body: BranchInput): Promise<unknown> {
    return branch
      ? callEndpoint(branchEndpoints.update, { params: { id: branch.id }, body })
      : callEndpoint(branchEndpoints.create, { body });
  }

  return (
    <RecordForm title={branch?.name[language] ?? t('add')} form={form} onSave={saveBranch}>
      <FormLocalizedField control={form.control} name="name" label={t('name')} />
      <FormField control={form.control} name="governorate">
        {(field) => <GovernorateField {...field} />}
      </FormField>
      <FormLocalizedField control={form.control} name="address" label={t('address')} />
      <FormLocalizedField control={form.control} name="hours" label={t('hours')} />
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
    </RecordForm>
  );
}

export function AdminBranchesPage(): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  return (
    <RecordEditor
      title={t('title')}
      addLabel={t('add')}
      query={useEndpointQuery(branchEndpoints.listAll, {})}
      getRow={(branch) => ({
        id: branch.id,
        icon: Landmark,
        title: branch.name[language],
        subtitle: GOVERNORATE_NAMES[branch.governorate][language],
        isInactive: !branch.active,
      })}
      renderForm={(branch) => <BranchForm branch={branch} />}
    />
  );
}
