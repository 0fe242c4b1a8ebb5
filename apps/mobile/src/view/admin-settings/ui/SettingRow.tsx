import {
  formatSettingValue,
  SETTING_DEFINITIONS,
  type SettingKey,
  settingsEndpoints,
} from '@qamariya/contracts/settings';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';

import { setEndpointData, useEndpointMutation } from '~/shared/api';
import { FormTextField, useZodForm } from '~/shared/form';
import { useLanguage } from '~/shared/i18n';
import { SubmitFooter } from '~/shared/query';
import { Icon, Sheet, showToast, Text, Touchable, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { createSettingFormSchema } from '../model/settingForm';
import { useSettingFormat } from '../model/useSettingFormat';

interface SettingProps {
  settingKey: SettingKey;
  value: number;
}

function SettingSheet({
  settingKey,
  value,
  onClose,
}: SettingProps & { onClose: () => void }): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const { label, unit, min, max, defaultValue } = SETTING_DEFINITIONS[settingKey];
  const { unitLabel, formatValue } = useSettingFormat(unit);
  const form = useZodForm(createSettingFormSchema(settingKey), {
    value: formatSettingValue(settingKey, value),
  });
  const update = useEndpointMutation(settingsEndpoints.update, {
    onSuccess(settings) {
      setEndpointData(settingsEndpoints.get, {}, settings);
      showToast(common('saved'));
    },
    onDone: onClose,
  });
  const submitForm = form.handleSubmit((values) =>
    update.mutate({ body: { [settingKey]: values.value } })
  );

  return (
    <Sheet
      title={label[language]}
      onClose={onClose}
      footer={<SubmitFooter label={common('save')} action={update} onPress={submitForm} />}>
      <FormTextField
        control={form.control}
        name="value"
        label={t('newValue')}
        hint={t('bounds', {
          min: formatValue(min),
          max: formatValue(max),
          initial: formatValue(defaultValue),
        })}
        inputMode="decimal"
        trailing={unitLabel}
        onSubmitEditing={() => void submitForm()}
      />
    </Sheet>
  );
}

export function SettingRow(setting: SettingProps): ReactNode {
  const language = useLanguage();
  const { label, unit } = SETTING_DEFINITIONS[setting.settingKey];
  const { formatValue } = useSettingFormat(unit);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Touchable
        onPress={() => setIsEditing(true)}
        className="min-h-12 flex-row items-center gap-3 py-1">
        <Text variant="small" tone="muted" className="flex-1">
          {label[language]}
        </Text>
        <Text variant="small" weight="semibold">
          {formatValue(setting.value)}
        </Text>
        <Icon icon={Pencil} size={16} tone="brand" />
      </Touchable>
      {isEditing && <SettingSheet {...setting} onClose={() => setIsEditing(false)} />}
    </>
  );
}
