import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADIUS } from '@/shared/theme';
import { IconButton } from '../IconButton';
import { Icon, type IconName } from '../icons/Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ErrorMessage } from './ErrorMessage';

export type SelectFieldProps = {
  label: string;
  /** The text of the current value. */
  text?: string | null;
  placeholder?: string;
  icon?: IconName;
  error?: string;
  onPress: () => void;
  /** Adds a Clear button while there is a value. */
  onClear?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** A form field whose value is chosen in a menu or a picker. */
export function SelectField(props: SelectFieldProps): ReactElement {
  const { label, text, placeholder, icon = 'chevron-down', error, onPress, onClear, style } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="label" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.frame, Boolean(error) && styles.invalid]}>
        <Touchable
          aria-label={`${label}: ${text ?? placeholder ?? ''}`}
          onPress={onPress}
          style={styles.control}
        >
          <Text color={text ? 'foreground' : 'textSecondary'} numberOfLines={2} style={styles.value}>
            {text ?? placeholder}
          </Text>
          <Icon name={icon} size={20} />
        </Touchable>
        {text && onClear ? <IconButton icon="close" label={t('common.clear')} onPress={onClear} /> : null}
      </View>
      {error ? <ErrorMessage message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  label: { textTransform: 'uppercase' },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.control,
    borderColor: colors.transparent,
    backgroundColor: colors.fillSubtle,
  },
  invalid: { borderColor: colors.danger },
  control: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  value: { flex: 1 },
}));
