import {
  categoryEndpoints,
  type CategoryRecord,
  typedCountSchema,
} from '@qamariya/contracts/catalog';
import { EMPTY_TEXT } from '@qamariya/contracts/language';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';

import { callEndpoint, useEndpointQuery } from '~/shared/api';
import { FormField, FormLocalizedField, FormTextField, useZodForm } from '~/shared/form';
import { defineMessages, useLanguage } from '~/shared/i18n';
import { SwitchRow } from '~/shared/ui';
import { RecordEditor, RecordForm } from '~/widget/record-editor';

const useMessages = defineMessages({
  title: { en: 'Categories', ar: 'التصنيفات' },
  add: { en: 'Add a category', ar: 'إضافة تصنيف' },
  name: { en: 'Name', ar: 'الاسم' },
  position: { en: 'Position', ar: 'الترتيب' },
  positionHint: {
    en: 'Lower numbers come first. “Other” is always last.',
    ar: 'الرقم الأصغر يظهر أولاً، و«أخرى» في الآخر دائماً.',
  },
  active: { en: 'Shown in the store', ar: 'ظاهر في المتجر' },
  activeHint: {
    en: 'The products of a hidden category stay on sale.',
    ar: 'تبقى منتجات التصنيف المخفي معروضة للبيع.',
  },
});

const inputSchema = categoryEndpoints.create.body;
const formSchema = inputSchema.extend({
  position: typedCountSchema.pipe(inputSchema.shape.position.unwrap()),
  active: inputSchema.shape.active.unwrap(),
});

function CategoryForm({
  category,
  nextPosition,
}: {
  category: CategoryRecord | undefined;
  nextPosition: number;
}): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const form = useZodForm(formSchema, {
    name: category?.name ?? EMPTY_TEXT,
    position: String(category?.position ?? nextPosition),
    active: category?.active ?? true,
  });

  return (
    <RecordForm
      title={category?.name[language] ?? t('add')}
      form={form}
      onSave={(body) =>
        category
          ? callEndpoint(categoryEndpoints.update, { params: { id: category.id }, body })
          : callEndpoint(categoryEndpoints.create, { body })
      }>
      <FormLocalizedField control={form.control} name="name" label={t('name')} />
      <FormTextField
        control={form.control}
        name="position"
        label={t('position')}
        hint={t('positionHint')}
        inputMode="numeric"
      />
      <FormField control={form.control} name="active">
        {(field) => <SwitchRow {...field} label={t('active')} description={t('activeHint')} />}
      </FormField>
    </RecordForm>
  );
}

export function AdminCategoriesPage(): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const categories = useEndpointQuery(categoryEndpoints.listAll, {});
  const nextPosition = (categories.data?.items.at(-1)?.position ?? 0) + 1;

  return (
    <RecordEditor
      title={t('title')}
      addLabel={t('add')}
      query={categories}
      getRow={({ id, name, position, active }) => ({
        id,
        icon: Tag,
        title: name[language],
        subtitle: `${t('position')} ${position}`,
        isInactive: !active,
      })}
      renderForm={(category) =>
        categories.data && <CategoryForm category={category} nextPosition={nextPosition} />
      }
    />
  );
}
