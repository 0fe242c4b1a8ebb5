import { isolateText } from '@qamariya/contracts/language';
import type { OrderLine } from '@qamariya/contracts/orders';
import type { ReactNode } from 'react';

import { useFormatters, useLanguage } from '~/shared/i18n';
import { Photo } from '~/shared/photo';
import { ListRow } from '~/shared/ui';

export function OrderLineRow({
  line,
  onPress,
}: {
  line: OrderLine;
  onPress?: () => void;
}): ReactNode {
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const quantityText = `${line.qty} × ${formatMoney(line.price)}`;
  return (
    <ListRow
      leading={<Photo id={line.photo} className="h-[52px] w-[52px] rounded-xl" />}
      title={isolateText(line.title, language)}
      subtitle={
        line.optionName
          ? `${isolateText(line.optionName, language)}\n${quantityText}`
          : quantityText
      }
      trailing={null}
      onPress={onPress}
    />
  );
}
