import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '@/shared/services';
import { RADIUS, TEXT_STYLES, useColors, useThemeName } from '@/shared/theme';
import { PickerSheet } from '@/shared/ui';

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const colors = useColors();
  const style = {
    padding: 14,
    border: 0,
    borderRadius: RADIUS.control,
    background: colors.fillSubtle,
    color: colors.foreground,
    colorScheme: useThemeName(),
    fontFamily: TEXT_STYLES.body.latin.fontFamily,
    fontSize: 16,
  };
  return (
    <PickerSheet {...props}>
      {(value, setValue) => (
        <input
          type={props.mode}
          aria-label={props.title}
          data-testid="date-time-input"
          defaultValue={value}
          min={props.minimumDate}
          onChange={event => event.target.value && setValue(event.target.value)}
          style={style}
        />
      )}
    </PickerSheet>
  );
}
