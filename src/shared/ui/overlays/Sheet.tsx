import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, GUTTER } from '@/shared/theme';
import { Text } from '../Text';
import { Overlay } from './Overlay';

type SheetProps = { title?: string; onClose: () => void; children: ReactNode };

const ANIMATION = { duration: 180 };

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/** A bottom sheet as tall as its content. It is open while it is mounted. Text input belongs on a screen. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animationConfigs={ANIMATION}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose
        onClose={onClose}
        topInset={insets.top + 48}
      >
        <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom + 12 }}>
          {title ? (
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
          ) : null}
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  background: {
    borderWidth: 2,
    borderBottomWidth: 0,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    borderColor: colors.foreground,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 12,
    backgroundColor: colors.textSecondary,
  },
  title: { paddingHorizontal: GUTTER, paddingBottom: 8 },
}));
