import type { ReactElement } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADIUS, TOUCH_TARGET } from '@/shared/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

/** Below this width, in points at normal text size, equal segments would truncate their labels. */
const MIN_EQUAL_SEGMENTS_WIDTH = 380;

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const sizeStyle = width / fontScale < MIN_EQUAL_SEGMENTS_WIDTH ? styles.fitted : styles.equal;
  return (
    <View role="tablist" style={[styles.control, style]}>
      {options.map(option => (
        <Touchable
          key={String(option.value)}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, sizeStyle, option.value === value && styles.selected]}
        >
          <Text
            variant="title"
            color={option.value === value ? 'background' : 'foreground'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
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
  equal: { flex: 1 },
  fitted: { flexGrow: 1, flexShrink: 1 },
  segment: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 8 },
  selected: { backgroundColor: colors.foreground },
}));
