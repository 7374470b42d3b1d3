import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles, GUTTER, RADIUS, TOUCH_TARGET } from '@/shared/theme';
import { Icon, type IconName } from './icons/Icon';
import { SpringTouchable } from './SpringTouchable';

const ICON_COLORS = {
  plain: 'foreground',
  subtle: 'foreground',
  outline: 'foreground',
  filled: 'background',
  danger: 'onBadge',
} as const;

/** The bottom padding that keeps a list's last row clear of a FloatingButton. */
export const FLOATING_BUTTON_CLEARANCE = 88;

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  isDisabled,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <SpringTouchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </SpringTouchable>
  );
}

export function FloatingButton(
  props: Pick<IconButtonProps, 'icon' | 'label' | 'onPress' | 'testID'>,
): ReactElement {
  return <IconButton variant="filled" style={useStyles().floating} {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: 999,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  subtle: { backgroundColor: colors.fillStrong },
  outline: { borderWidth: 2, borderColor: colors.fillStrong, borderRadius: RADIUS.control },
  filled: { backgroundColor: colors.foreground },
  danger: { backgroundColor: colors.badge },
  floating: { position: 'absolute', end: GUTTER, bottom: 16, width: 56, height: 56 },
}));
