import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADIUS, TOUCH_TARGET } from '@/shared/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.control, style]}>
      {options.map(option => (
        <Touchable
          key={String(option.value)}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <Text
            variant="title"
            color={option.value === value ? 'background' : 'foreground'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
      <View style={styles.outline} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  control: { flexDirection: 'row', borderRadius: RADIUS.control, overflow: 'hidden' },
  outline: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderWidth: 2,
    borderRadius: RADIUS.control,
    borderColor: colors.foreground,
  },
  segment: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 4 },
  selected: { backgroundColor: colors.foreground },
}));
