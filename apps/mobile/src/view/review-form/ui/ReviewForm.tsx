import { isolateText } from '@qamariya/contracts/language';
import {
  type ReviewableProduct,
  reviewEndpoints,
  reviewRefusals,
  reviewTextSchema,
} from '@qamariya/contracts/reviews';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useEndpointMutation } from '~/shared/api';
import { FormField, FormTextField, useZodForm } from '~/shared/form';
import { useLanguage } from '~/shared/i18n';
import { goBack } from '~/shared/lib';
import { Photo } from '~/shared/photo';
import { SubmitFooter } from '~/shared/query';
import { Banner, Card, ListRow, Screen, showToast, StarInput, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';

const UNRATED = 0;

const formSchema = z.object({
  items: z.array(z.object({ productId: z.string(), rating: z.number(), text: reviewTextSchema })),
});

export function ReviewForm({
  orderId,
  products,
}: {
  orderId: string;
  products: ReviewableProduct[];
}): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const { control, handleSubmit } = useZodForm(formSchema, {
    items: products.map(({ productId, review }) =>
      review && !review.removed
        ? { productId, rating: review.rating, text: review.text }
        : { productId, rating: UNRATED, text: '' }
    ),
  });
  const { isDirty } = useFormState({ control });
  const isRatedByIndex = useWatch({ control, name: 'items' }).map(
    ({ rating }) => rating !== UNRATED
  );

  const save = useEndpointMutation(reviewEndpoints.save, {
    onSuccess: () => showToast(t('published')),
    onDone: () => goBack(`/orders/${orderId}`),
  });
  const submitReviews = handleSubmit(({ items }) =>
    save.mutate({
      params: { id: orderId },
      body: { items: items.filter(({ rating }) => rating !== UNRATED) },
    })
  );

  return (
    <Screen
      title={t('title')}
      hasUnsavedInput={isDirty}
      footer={
        <SubmitFooter
          label={t('publish')}
          action={save}
          disabled={!isRatedByIndex.includes(true)}
          onPress={submitReviews}
        />
      }>
      <Text tone="muted">{t('hint')}</Text>
      {products.map(({ productId, title, photo, review }, index) => (
        <Card key={productId} className="pt-2">
          <ListRow
            leading={<Photo id={photo} className="h-14 w-14 rounded-xl" />}
            title={isolateText(title, language)}
          />
          {review?.removed ? (
            <Banner message={reviewRefusals.reviewRemoved().text[language]} />
          ) : (
            <FormField control={control} name={`items.${index}.rating`}>
              {(field) => <StarInput {...field} label={title} />}
            </FormField>
          )}
          {isRatedByIndex[index] && (
            <FormTextField
              control={control}
              name={`items.${index}.text`}
              label={t('text')}
              placeholder={t('placeholder')}
              multiline
            />
          )}
        </Card>
      ))}
    </Screen>
  );
}
