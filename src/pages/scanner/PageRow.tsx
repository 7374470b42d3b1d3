import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useScanEditor, type ScanPage } from '@/entities/scan';
import { useServices } from '@/shared/services';
import { createThemedStyles, GUTTER, TOUCH_TARGET, useColors } from '@/shared/theme';
import { confirmAction, IconButton, Text } from '@/shared/ui';
import { PageThumbnail } from './PageThumbnail';

const ROW_HEIGHT = 144;
const MAX_THUMBNAIL_SIZE = 128;
const CONTROLS_WIDTH = 4 * TOUCH_TARGET + 3 * 4;
const ROW_GAP = 12;
const DRAG_DELAY_MS = 250;

export type Drag = { fromIndex: number; toIndex: number; offset: number };

type PageRowProps = { page: ScanPage; index: number; pageCount: number; drag: SharedValue<Drag | null> };

/** The dragged row follows the finger, and the rows that it has passed move into the gap. */
function getRowOffset(index: number, { fromIndex, toIndex, offset }: Drag): number {
  'worklet';
  if (index === fromIndex) {
    return offset;
  }
  const isPassed = index >= Math.min(fromIndex, toIndex) && index <= Math.max(fromIndex, toIndex);
  return isPassed ? Math.sign(fromIndex - toIndex) * ROW_HEIGHT : 0;
}

export function PageRow({ page, index, pageCount, drag }: PageRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { background, foreground } = useColors();
  const { haptics } = useServices();
  const editor = useScanEditor();
  const availableWidth = useWindowDimensions().width - 2 * GUTTER - CONTROLS_WIDTH - ROW_GAP;
  const number = index + 1;

  function movePage(toIndex: number): void {
    editor.movePage(index, toIndex);
    AccessibilityInfo.announceForAccessibility(t('documents.scanner.moved', { number: toIndex + 1 }));
  }

  async function deletePage(): Promise<void> {
    const title = t('documents.scanner.deleteTitle', { number });
    if (await confirmAction({ title, confirmLabel: t('common.delete'), isDestructive: true })) {
      await editor.deletePage(page);
    }
  }

  function buildDrag(offset: number): Drag {
    const toIndex = Math.min(Math.max(index + Math.round(offset / ROW_HEIGHT), 0), pageCount - 1);
    return { fromIndex: index, toIndex, offset };
  }

  const gesture = Gesture.Pan()
    .withTestId(`drag-page-${number}`)
    .runOnJS(true)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(() => {
      haptics.trigger('medium');
      drag.set(buildDrag(0));
    })
    .onUpdate(({ translationY }) => drag.set(buildDrag(translationY)))
    .onEnd(({ translationY }, isCompleted) => {
      drag.set(null);
      if (isCompleted) {
        movePage(buildDrag(translationY).toIndex);
      }
    });

  const dragStyle = useAnimatedStyle(() => {
    const isDragged = drag.value?.fromIndex === index;
    return {
      zIndex: isDragged ? 1 : 0,
      borderColor: isDragged ? foreground : background,
      transform: [{ translateY: drag.value ? getRowOffset(index, drag.value) : 0 }],
    };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[styles.row, dragStyle]} testID={`scan-page-${number}`}>
        <PageThumbnail page={page} size={Math.min(MAX_THUMBNAIL_SIZE, availableWidth)} />
        <View style={styles.controls}>
          <Text variant="title">{t('documents.scanner.page', { number })}</Text>
          <View style={styles.buttons}>
            <IconButton
              variant="outline"
              icon="arrow-up"
              label={t('documents.scanner.moveUp', { number })}
              isDisabled={index === 0}
              onPress={() => movePage(index - 1)}
            />
            <IconButton
              variant="outline"
              icon="arrow-down"
              label={t('documents.scanner.moveDown', { number })}
              isDisabled={number === pageCount}
              onPress={() => movePage(index + 1)}
            />
            <IconButton
              variant="outline"
              icon="redo"
              label={t('documents.scanner.rotate', { number })}
              onPress={() => editor.rotatePage(index)}
            />
            <IconButton
              variant="outline"
              icon="trash"
              label={t('documents.scanner.delete', { number })}
              onPress={deletePage}
            />
          </View>
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: ROW_GAP,
    paddingHorizontal: GUTTER,
    borderTopWidth: 2,
    borderBottomWidth: 2,
    backgroundColor: colors.background,
  },
  controls: { gap: 8 },
  buttons: { flexDirection: 'row', gap: 4 },
}));
