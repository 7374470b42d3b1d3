import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { SelectField, showMenu } from '@/shared/ui';

type MinutesFieldProps = {
  label: string;
  options: number[];
  value: number;
  onChange: (minutes: number) => void;
  style?: StyleProp<ViewStyle>;
};

export function MinutesField({ label, options, value, onChange, style }: MinutesFieldProps): ReactElement {
  const { t } = useTranslation();

  function formatOption(minutes: number): string {
    return minutes >= 60 && minutes % 60 === 0
      ? t('meetings.hours', { count: minutes / 60 })
      : t('meetings.minutes', { count: minutes });
  }

  const actions = options.map(minutes => ({
    label: formatOption(minutes),
    isSelected: minutes === value,
    onPress: () => onChange(minutes),
  }));
  return (
    <SelectField
      label={label}
      text={formatOption(value)}
      onPress={() => showMenu(actions, label)}
      style={style}
    />
  );
}
