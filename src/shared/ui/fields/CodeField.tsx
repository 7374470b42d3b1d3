import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useDirection } from '@/shared/appearance';
import { useFormatters } from '@/shared/i18n';
import { toLatinDigits } from '@/shared/lib';
import { createThemedStyles, RADIUS } from '@/shared/theme';
import { Text } from '../Text';

export const CODE_LENGTH = 6;

type CodeFieldProps = { value: string; onChangeText: (code: string) => void; isInvalid?: boolean };

/** Six cells over one input, so that a code can be pasted or autofilled whole, in either digit set. */
export function CodeField({ value, onChangeText, isInvalid }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" style={styles.label}>
        {t('signIn.code.label')}
      </Text>
      <View aria-hidden style={[styles.cells, useDirection() === 'rtl' && styles.reversed]}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isFocused && index === value.length && styles.focused,
              isInvalid && styles.invalid,
            ]}
          >
            <Text variant="display" align="center">
              {formatNumber(value.charAt(index))}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('signIn.code.label')}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        keyboardType="number-pad"
        onBlur={() => setIsFocused(false)}
        onChangeText={text => onChangeText(toLatinDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        style={[StyleSheet.absoluteFill, styles.input]}
        value={value}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  label: { textTransform: 'uppercase' },
  cells: { flexDirection: 'row', gap: 8 },
  // Numbers read left to right in both languages.
  reversed: { flexDirection: 'row-reverse' },
  cell: {
    flex: 1,
    minHeight: 56,
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.control,
    borderColor: colors.transparent,
    backgroundColor: colors.fillSubtle,
  },
  focused: { borderColor: colors.foreground },
  invalid: { borderColor: colors.danger },
  // iOS delivers no touches to a view with an opacity under 0.01.
  input: { color: colors.transparent, opacity: 0.02 },
}));
