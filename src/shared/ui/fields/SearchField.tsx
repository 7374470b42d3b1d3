import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADIUS } from '@/shared/theme';
import { IconButton } from '../IconButton';
import { Icon } from '../icons/Icon';
import { BareInput } from './BareInput';

const MAX_QUERY_LENGTH = 200;

type SearchFieldProps = {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({ style, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <Icon name="search" color="textSecondary" />
      <BareInput
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        {...props}
      />
      {props.value !== '' && (
        <IconButton icon="close" label={t('common.clear')} onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingStart: 12,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fillSubtle,
  },
}));
