import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '@/entities/account';
import { Avatar } from '@/entities/user';
import { useAppNavigation } from '@/shared/navigation';
import { GUTTER, TOUCH_TARGET } from '@/shared/theme';
import { Screen, Text, Touchable } from '@/shared/ui';

type TabScreenProps = Omit<ComponentProps<typeof Screen>, 'header'> & { title: string; actions?: ReactNode };

export function TabScreen({ title, actions, ...props }: TabScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="display" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
        {title}
      </Text>
      {actions}
      <Touchable
        aria-label={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
        style={styles.avatar}
      >
        <Avatar user={useProfile()} size={34} />
      </Touchable>
    </View>
  );
  return <Screen header={header} {...props} />;
}

const styles = StyleSheet.create({
  header: { minHeight: 64, flexDirection: 'row', alignItems: 'center', paddingHorizontal: GUTTER },
  title: { flex: 1 },
  avatar: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'flex-end', justifyContent: 'center' },
});
