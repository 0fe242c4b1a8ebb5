import { AD_AUDIENCES, MAX_SCHEDULE_DAYS } from '@qamariya/contracts/ads';
import { addDays } from '@qamariya/contracts/time';
import type { ReactNode } from 'react';

import { useAdMessages, useAudienceLabels } from '~/entity/ad';
import { DateField } from '~/shared/form';
import {
  Button,
  ChipGroup,
  FieldFrame,
  type StepPosition,
  StepScreen,
  useCommonMessages,
} from '~/shared/ui';

import type { AdSchedule } from '../model/forms';
import { useMessages } from '../model/messages';

interface ScheduleStepProps {
  position: StepPosition;
  today: string;
  schedule: AdSchedule;
  onChange: (schedule: AdSchedule) => void;
  onNext: () => void;
}

export function ScheduleStep({
  position,
  today,
  schedule,
  onChange,
  onNext,
}: ScheduleStepProps): ReactNode {
  const t = useMessages();
  const adText = useAdMessages();
  const common = useCommonMessages();
  const getAudienceLabel = useAudienceLabels();
  const maxDate = addDays(today, MAX_SCHEDULE_DAYS);

  function changeStart(start: string): void {
    onChange({ ...schedule, start, end: schedule.end < start ? start : schedule.end });
  }

  return (
    <StepScreen
      position={position}
      question={t('scheduleQuestion')}
      hint={t('scheduleHint')}
      footer={<Button label={common('continue')} onPress={onNext} />}>
      <DateField
        label={adText('start')}
        value={schedule.start}
        minDate={today}
        maxDate={maxDate}
        onChange={changeStart}
      />
      <DateField
        label={adText('end')}
        value={schedule.end}
        minDate={schedule.start}
        maxDate={maxDate}
        onChange={(end) => onChange({ ...schedule, end })}
      />
      <FieldFrame label={adText('audience')}>
        <ChipGroup
          label={adText('audience')}
          layout="scroll"
          options={AD_AUDIENCES.map((value) => ({ value, label: getAudienceLabel(value) }))}
          value={schedule.audience}
          onChange={(audience) => onChange({ ...schedule, audience })}
        />
      </FieldFrame>
    </StepScreen>
  );
}
