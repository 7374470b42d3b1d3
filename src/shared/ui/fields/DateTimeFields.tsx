import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useFormatters } from '@/shared/i18n';
import { useServices, type DateTimePickerProps } from '@/shared/services';
import { SelectField, type SelectFieldProps } from './SelectField';

type FieldProps = Omit<SelectFieldProps, 'text' | 'icon' | 'onPress'> & { onChange: (value: string) => void };
type PickerFieldProps = FieldProps &
  Pick<SelectFieldProps, 'text'> &
  Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate'>;

function PickerField({ mode, value, minimumDate, onChange, ...props }: PickerFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...props}
        icon={mode === 'date' ? 'calendar' : 'clock'}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={props.label}
          value={value}
          minimumDate={minimumDate}
          onPick={pickedValue => {
            setIsOpen(false);
            onChange(pickedValue);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

type DateFieldProps = FieldProps & { value: string | null | undefined; minimumDate?: string };

/** `value` and `minimumDate` are `YYYY-MM-DD`. */
export function DateField({ value, ...props }: DateFieldProps): ReactElement {
  const { formatDayHeading, getCalendarDay } = useFormatters();
  return (
    <PickerField
      {...props}
      mode="date"
      value={value ?? getCalendarDay(Date.now())}
      text={value && formatDayHeading(value)}
    />
  );
}

/** `value` is `HH:mm`, in the organization's time zone. */
export function TimeField(props: FieldProps & { value: string }): ReactElement {
  return <PickerField {...props} mode="time" text={useFormatters().formatNumber(props.value)} />;
}
