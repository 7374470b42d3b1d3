import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, GUTTER, useIsLargeText } from '@/shared/theme';
import { Icon, type IconName } from './icons/Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ListRowProps = Omit<ComponentProps<typeof Touchable>, 'children'> & {
  title: string;
  subtitle?: string;
  /** A bare icon and a regular-weight title, as in menus and settings. */
  icon?: IconName;
  /** An avatar or a Tile. */
  leading?: ReactNode;
  trailing?: ReactNode;
  isDanger?: boolean;
};

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDanger,
  style,
  ...props
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const color = isDanger ? 'danger' : 'foreground';
  const isLargeText = useIsLargeText();
  const maxLineCount = leading ? (isLargeText ? 2 : 1) : undefined;
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={styles.texts}>
        <Text variant={leading ? 'title' : 'body'} color={color} numberOfLines={maxLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!props.onPress) {
    return (
      <View style={[styles.row, style]} testID={props.testID}>
        {content}
      </View>
    );
  }
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  );
}

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={track}
      {...props}
    />
  );
}

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="label" style={useStyles().sectionLabel}>
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  sectionLabel: { paddingHorizontal: GUTTER, paddingTop: 20, paddingBottom: 6, textTransform: 'uppercase' },
  track: {
    width: 48,
    height: 28,
    padding: 3,
    borderWidth: 2,
    borderRadius: 14,
    borderColor: colors.foreground,
    alignItems: 'flex-start',
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.foreground },
  thumb: { width: 18, height: 18, borderRadius: 9, backgroundColor: colors.foreground },
  thumbOn: { backgroundColor: colors.background },
}));
