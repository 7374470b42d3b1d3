import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '@/shared/theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { BareInput, type BareInputProps } from './BareInput';
import { ErrorMessage } from './ErrorMessage';

export type TextFieldProps = BareInputProps & {
  label: string;
  error?: string;
  hint?: string;
  isPassword?: boolean;
};

export function TextField({
  label,
  error,
  hint,
  isPassword,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const passwordProps = { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false } as const;
  return (
    <View style={styles.field}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <BareInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={props.multiline && styles.multiline}
          {...(isPassword && passwordProps)}
          {...props}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
      {error ? <ErrorMessage message={error} /> : hint && <Text variant="secondary">{hint}</Text>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  label: { textTransform: 'uppercase' },
  frame: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 12,
    borderWidth: 2,
    borderRadius: RADIUS.control,
    borderColor: colors.transparent,
    backgroundColor: colors.fillSubtle,
  },
  focused: { borderColor: colors.foreground },
  invalid: { borderColor: colors.danger },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  revealButton: { marginEnd: -10 },
}));
