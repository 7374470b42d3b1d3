import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useColors } from '@/shared/theme';
import { useOverlayRegistration } from './OverlayHost';

const FADE_IN = FadeIn.duration(180);

type OverlayProps = { onClose: () => void; children: ReactNode };

/** A layer above the navigator and below the lock screen. A tap outside it and Android's Back close it. */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useColors().scrim;

  useOverlayRegistration();
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <View
        aria-modal
        role="dialog"
        aria-label={t('common.dialog')}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View entering={FADE_IN} style={[StyleSheet.absoluteFill, { backgroundColor }]}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        {children}
      </View>
    </Portal>
  );
}
