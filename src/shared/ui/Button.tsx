import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADIUS, TOUCH_TARGET, useColors } from '@/shared/theme';
import { Icon, type IconName } from './icons/Icon';
import { SpringTouchable } from './SpringTouchable';
import { Text } from './Text';

const CONTENT_COLORS = {
  primary: 'background',
  outline: 'foreground',
  plain: 'foreground',
  danger: 'danger',
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  /** 44 points tall instead of 52. */
  isCompact?: boolean;
  /** Shows progress and ignores taps. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, isCompact, isBusy, isDisabled, style, testID } = props;
  const styles = useStyles();
  const colors = useColors();
  const color = CONTENT_COLORS[variant];
  return (
    <SpringTouchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      testID={testID}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="title" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </SpringTouchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
  compact: { minHeight: TOUCH_TARGET, paddingVertical: 4 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.foreground, borderColor: colors.foreground },
  outline: { borderColor: colors.foreground },
  plain: { borderColor: colors.transparent },
  danger: { borderColor: colors.danger },
}));
