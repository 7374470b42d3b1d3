import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '@/shared/theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  /** A 34-point avatar or Tile. */
  leading?: ReactNode;
  /** IconButtons. */
  actions?: ReactNode;
  onPressTitle?: () => void;
  /** Replaces going back in the navigator. */
  onBack?: () => void;
};

export function ScreenHeader({
  title,
  subtitle,
  leading,
  actions,
  onPressTitle,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const TitleContainer = onPressTitle ? Touchable : View;
  const lineCount = leading || onPressTitle ? 1 : 2;
  return (
    <View style={styles.header}>
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        onPress={onBack ?? (() => navigation?.goBack())}
      />
      <TitleContainer onPress={onPressTitle} style={styles.titleRow}>
        {leading}
        <View style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={lineCount} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={lineCount} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          ) : null}
        </View>
      </TitleContainer>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  titleRow: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: 4,
  },
  titles: { flex: 1 },
});
