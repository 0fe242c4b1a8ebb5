import { getLineKey, type OrderLine, sumLines } from '@qamariya/contracts/orders';
import {
  calculateRefundAmount,
  MAX_REFUND_PHOTOS,
  refundEndpoints,
  refundRequestSchema,
} from '@qamariya/contracts/refunds';
import { type ReactNode, useState } from 'react';

import { QuantityStepper } from '~/entity/cart';
import { OrderLineRow } from '~/entity/order';
import { useEndpointMutation } from '~/shared/api';
import { FormField, FormTextField, useZodForm } from '~/shared/form';
import { useFormatters } from '~/shared/i18n';
import { PhotoListField } from '~/shared/photo';
import { SubmitFooter } from '~/shared/query';
import { Amount, Banner, Card, DetailRow, Screen, showToast, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';

const formSchema = refundRequestSchema.omit({ items: true });

interface RefundFormProps {
  orderId: string;
  /** The lines that can be refunded, each with its largest quantity. */
  lines: OrderLine[];
  maxAmount: number;
  onSent: () => void;
}

export function RefundForm({ orderId, lines, maxAmount, onSent }: RefundFormProps): ReactNode {
  const t = useMessages();
  const { formatMoney } = useFormatters();
  const { control, formState, handleSubmit } = useZodForm(formSchema, { reason: '', photos: [] });
  const [quantities, setQuantities] = useState<Record<string, number>>({});
  const [isUploading, setIsUploading] = useState(false);
  const request = useEndpointMutation(refundEndpoints.create, {
    onSuccess: () => showToast(t('sent')),
    onDone: onSent,
  });

  const defaultQuantity = lines.length === 1 ? 1 : 0;
  const getQuantity = (line: OrderLine): number => quantities[getLineKey(line)] ?? defaultQuantity;
  const items = lines
    .map((line) => ({ ...line, qty: getQuantity(line) }))
    .filter(({ qty }) => qty > 0);
  const submitRequest = handleSubmit((fields) => {
    if (items.length > 0) request.mutate({ params: { id: orderId }, body: { ...fields, items } });
  });

  return (
    <Screen
      title={t('title')}
      hasUnsavedInput={formState.isDirty}
      footer={
        <>
          <DetailRow label={t('amount')}>
            <Amount amount={calculateRefundAmount(items, maxAmount)} variant="heading" />
          </DetailRow>
          {formState.isSubmitted && items.length === 0 && (
            <Banner tone="ruby" message={t('chooseItem')} />
          )}
          <SubmitFooter
            label={t('submit')}
            action={request}
            disabled={isUploading}
            onPress={submitRequest}
          />
        </>
      }>
      <Text role="heading" variant="title">
        {t('question')}
      </Text>
      {lines.map((line) => (
        <Card key={getLineKey(line)} className="gap-0 pb-3 pt-2">
          <OrderLineRow line={line} />
          <DetailRow label={t('quantity')}>
            <QuantityStepper
              label={line.title}
              min={0}
              max={line.qty}
              value={getQuantity(line)}
              onChange={(qty) => setQuantities({ ...quantities, [getLineKey(line)]: qty })}
            />
          </DetailRow>
        </Card>
      ))}
      {maxAmount < sumLines(lines) && (
        <Banner tone="amber" message={t('cashLimit', { amount: formatMoney(maxAmount) })} />
      )}
      <FormTextField control={control} name="reason" label={t('reason')} multiline />
      <FormField control={control} name="photos">
        {({ value = [], ...field }) => (
          <PhotoListField
            {...field}
            value={value}
            label={t('photos')}
            hint={t('photosHint')}
            maxCount={MAX_REFUND_PHOTOS}
            visibility="private"
            onPendingChange={setIsUploading}
          />
        )}
      </FormField>
      <Banner message={t('process')} />
    </Screen>
  );
}
