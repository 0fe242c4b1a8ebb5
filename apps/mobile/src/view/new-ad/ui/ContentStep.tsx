import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { AdCard } from '~/entity/ad';
import { FormField, FormTextField } from '~/shared/form';
import { PhotoListField } from '~/shared/photo';
import { Button, type StepPosition, StepScreen, useCommonMessages } from '~/shared/ui';

import type { ContentForm } from '../model/forms';
import { useMessages } from '../model/messages';
import { TargetField } from './TargetField';

interface ContentStepProps {
  position: StepPosition;
  form: ContentForm;
  companyName: string;
  onNext: () => void;
}

export function ContentStep({ position, form, companyName, onNext }: ContentStepProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const { control } = form;
  const { imageRef, title } = useWatch({ control });
  const [isUploading, setIsUploading] = useState(false);

  return (
    <StepScreen
      position={position}
      question={t('contentQuestion')}
      hint={t('contentHint')}
      hasUnsavedInput={Boolean(imageRef || title)}
      footer={
        <Button
          label={common('continue')}
          disabled={isUploading}
          onPress={form.handleSubmit(onNext)}
        />
      }>
      <AdCard
        ad={{ imageRef: imageRef ?? null, title: title?.trim() || t('titlePreview'), companyName }}
      />
      <FormTextField control={control} name="title" label={t('adTitle')} />
      <FormField control={control} name="target">
        {(field) => <TargetField {...field} />}
      </FormField>
      <FormField control={control} name="imageRef">
        {({ value, onChange, error }) => (
          <PhotoListField
            label={t('image')}
            hint={t('imageHint')}
            error={error}
            maxCount={1}
            value={value ? [value] : []}
            onChange={([fileId = '']) => onChange(fileId)}
            onPendingChange={setIsUploading}
          />
        )}
      </FormField>
    </StepScreen>
  );
}
