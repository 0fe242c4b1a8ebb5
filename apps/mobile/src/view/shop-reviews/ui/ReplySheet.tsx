import { type Review, reviewEndpoints } from '@qamariya/contracts/reviews';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { ReviewCard } from '~/entity/review';
import { useEndpointMutation } from '~/shared/api';
import { FormTextField, useZodForm } from '~/shared/form';
import { SubmitFooter } from '~/shared/query';
import { Sheet, useGuardedClose } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function ReplySheet({
  review,
  onClose,
}: {
  review: Review;
  onClose: () => void;
}): ReactNode {
  const t = useMessages();
  const { control, handleSubmit } = useZodForm(reviewEndpoints.reply.body, {
    text: review.reply ?? '',
  });
  const { isDirty } = useFormState({ control });
  const reply = useEndpointMutation(reviewEndpoints.reply, { onDone: onClose });
  const submitReply = handleSubmit((body) => reply.mutate({ params: { id: review.id }, body }));

  const handleClose = useGuardedClose(isDirty, onClose);

  return (
    <Sheet
      title={t('reply')}
      onClose={handleClose}
      footer={<SubmitFooter label={t('publish')} action={reply} onPress={submitReply} />}>
      <ReviewCard review={{ ...review, reply: null }} reportable={false} />
      <FormTextField
        control={control}
        name="text"
        label={t('replyText')}
        hint={t('replyHint')}
        multiline
      />
    </Sheet>
  );
}
