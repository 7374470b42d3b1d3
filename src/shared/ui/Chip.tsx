import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, TOUCH_TARGET } from '@/shared/theme';
import { Icon, type IconName } from './icons/Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  isDanger?: boolean;
  /** Makes the chip a control, with a 44-point target around it. */
  onPress?: () => void;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  icon,
  isSelected,
  isDanger,
  onPress,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const unselectedColor = isDanger ? 'danger' : 'foreground';
  const color = isSelected ? 'background' : unselectedColor;
  const chip = (
    <View
      style={[
        styles.chip,
        onPress && styles.control,
        isSelected && styles.selected,
        isDanger && styles.danger,
      ]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="secondary"
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
  if (!onPress) {
    return chip;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      {chip}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 26,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.fillStrong,
  },
  control: { minHeight: 32, paddingHorizontal: 10 },
  selected: { backgroundColor: colors.foreground },
  danger: { backgroundColor: colors.transparent, borderWidth: 1, borderColor: colors.danger },
  label: { flexShrink: 1 },
}));
