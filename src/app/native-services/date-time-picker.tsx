import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useLanguage } from '@/shared/appearance';
import type { DateTimePickerProps } from '@/shared/services';
import { useColors, useThemeName } from '@/shared/theme';
import { PickerSheet } from '@/shared/ui';

type Mode = DateTimePickerProps['mode'];
type NativeOptions = { mode: Mode; value: Date; minimumDate?: Date; timeZoneName: string };

/** The picker works in UTC, so that the phone's time zone cannot shift a wall-clock value. */
function buildNativeOptions({ mode, value, minimumDate }: DateTimePickerProps): NativeOptions {
  return {
    mode,
    value: new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    minimumDate: minimumDate ? new Date(minimumDate) : undefined,
    timeZoneName: 'UTC',
  };
}

function readValue(mode: Mode, date: Date): string {
  return mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

function AndroidPicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildNativeOptions(props),
      is24Hour: true,
      onValueChange: (_event, date) => props.onPick(readValue(mode, date)),
      onDismiss: props.onClose,
      onError: props.onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const locale = useLanguage() === 'ar' ? 'ar@calendar=gregorian' : 'en_GB';
  const themeName = useThemeName();
  const colors = useColors();
  return (
    <PickerSheet {...props}>
      {(value, setValue) => (
        <NativePicker
          {...buildNativeOptions({ ...props, value })}
          display={props.mode === 'date' ? 'inline' : 'spinner'}
          locale={locale}
          themeVariant={themeName}
          accentColor={colors.foreground}
          onValueChange={(_event, date) => setValue(readValue(props.mode, date))}
          style={styles.picker}
        />
      )}
    </PickerSheet>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
