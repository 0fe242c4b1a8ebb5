import { addDays, getAdenDate, MINUTE_MS } from '@qamariya/contracts/time';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AuditList } from '~/entity/audit';
import { Calendar } from '~/shared/form';
import { defineMessages, useFormatters } from '~/shared/i18n';
import { useDebouncedValue, useNow } from '~/shared/lib';
import { AdminScreen, Button, IconButton, SearchField, Sheet } from '~/shared/ui';

const CALENDAR_DAY_COUNT = 730;

const useMessages = defineMessages({
  title: { en: 'Audit log', ar: 'سجل الإجراءات' },
  search: { en: 'Action, reason, name or phone', ar: 'الإجراء أو السبب أو الاسم أو الهاتف' },
  chooseDay: { en: 'Choose a day', ar: 'اختر يوماً' },
});

export function AdminAuditPage(): ReactNode {
  const t = useMessages();
  const { formatDate } = useFormatters();
  const today = getAdenDate(new Date(useNow(MINUTE_MS)));
  const [searchText, setSearchText] = useState('');
  const [date, setDate] = useState<string>();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const query = { q: useDebouncedValue(searchText), date };

  function selectDate(selectedDate: string): void {
    setDate(selectedDate);
    setIsCalendarOpen(false);
  }

  return (
    <AdminScreen
      title={t('title')}
      scroll={false}
      actions={
        <IconButton
          icon={CalendarIcon}
          label={t('chooseDay')}
          onPress={() => setIsCalendarOpen(true)}
        />
      }>
      <View className="gap-2 px-5 pb-2">
        <SearchField label={t('search')} value={searchText} onChange={setSearchText} />
        {date !== undefined && (
          <Button
            label={formatDate(date)}
            icon={X}
            variant="secondary"
            compact
            className="self-start"
            onPress={() => setDate(undefined)}
          />
        )}
      </View>
      <AuditList query={query} />
      {isCalendarOpen && (
        <Sheet title={t('chooseDay')} onClose={() => setIsCalendarOpen(false)}>
          <Calendar
            value={date}
            minDate={addDays(today, -CALENDAR_DAY_COUNT)}
            maxDate={today}
            onChange={selectDate}
          />
        </Sheet>
      )}
    </AdminScreen>
  );
}
