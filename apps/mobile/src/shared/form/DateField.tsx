import CalendarIcon from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';

import { useFormatters } from '~/shared/i18n';
import { PickerButton, Sheet } from '~/shared/ui';

import { Calendar, type CalendarProps } from './Calendar';

interface DateFieldProps extends CalendarProps {
  label: string;
  hint?: string;
  error?: string;
}

export function DateField({
  label,
  hint,
  error,
  onChange,
  ...calendar
}: DateFieldProps): ReactNode {
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = calendar.value ? formatDate(calendar.value) : undefined;

  function selectDate(date: string): void {
    onChange(date);
    setIsOpen(false);
  }

  return (
    <>
      <PickerButton
        label={label}
        hint={hint}
        error={error}
        icon={CalendarIcon}
        valueLabel={valueLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Calendar {...calendar} onChange={selectDate} />
        </Sheet>
      )}
    </>
  );
}
