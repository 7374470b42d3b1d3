import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateTimePickerProps } from '@/shared/services';
import { GUTTER } from '@/shared/theme';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';

type PickerSheetProps = DateTimePickerProps & {
  children: (draftValue: string, setDraftValue: (value: string) => void) => ReactNode;
};

/** Presents a picker that has no dialog of its own. */
export function PickerSheet({ title, value, onPick, onClose, children }: PickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [draftValue, setDraftValue] = useState(value);
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.content}>
        {children(draftValue, setDraftValue)}
        <Button label={t('common.done')} onPress={() => onPick(draftValue)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: GUTTER },
});
