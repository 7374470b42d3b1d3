import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { GUTTER } from '@/shared/theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon, type IconName } from '../icons/Icon';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { Overlay } from './Overlay';
import { Sheet } from './Sheet';

export type MenuAction = {
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
  isSelected?: boolean;
  onPress: () => void;
};
type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};
type Prompt = { element: ReactElement; onDismiss?: () => void };

const usePromptStore = create<{ prompt: Prompt | null }>(() => ({ prompt: null }));

function setPrompt(prompt: Prompt | null): void {
  usePromptStore.getState().prompt?.onDismiss?.();
  usePromptStore.setState({ prompt });
}

function closePrompt(): void {
  setPrompt(null);
}

export function showMenu(actions: MenuAction[], title?: string): void {
  const rows = actions.map((action, index) => (
    <ListRow
      key={index}
      title={action.label}
      icon={action.icon}
      isDanger={action.isDestructive}
      accessibilityState={{ selected: action.isSelected }}
      trailing={action.isSelected && <Icon name="check" />}
      onPress={() => {
        closePrompt();
        action.onPress();
      }}
    />
  ));
  setPrompt({
    element: (
      <Sheet title={title} onClose={closePrompt}>
        {rows}
      </Sheet>
    ),
  });
}

export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  return new Promise(resolve => {
    const element = <ConfirmationDialog {...confirmation} onConfirm={() => resolve(true)} />;
    setPrompt({ element, onDismiss: () => resolve(false) });
  });
}

function ConfirmationDialog(props: Confirmation & { onConfirm: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Overlay onClose={closePrompt}>
      <View style={styles.dialogFrame}>
        <Card>
          <ScrollView style={styles.texts} contentContainerStyle={styles.textsContent}>
            <Text role="heading" variant="heading">
              {props.title}
            </Text>
            {props.message ? <Text color="textSecondary">{props.message}</Text> : null}
          </ScrollView>
          <View style={styles.buttons}>
            <Button
              isCompact
              variant="plain"
              label={props.cancelLabel ?? t('common.cancel')}
              onPress={closePrompt}
            />
            <Button
              isCompact
              variant={props.isDestructive ? 'danger' : 'primary'}
              label={props.confirmLabel}
              onPress={() => {
                props.onConfirm();
                closePrompt();
              }}
            />
          </View>
        </Card>
      </View>
    </Overlay>
  );
}

/** Draws the menu or confirmation that `showMenu` or `confirmAction` opened. */
export function PromptHost(): ReactNode {
  useEffect(() => closePrompt, []);
  return usePromptStore(state => state.prompt?.element);
}

const styles = StyleSheet.create({
  dialogFrame: { flex: 1, justifyContent: 'center', padding: GUTTER, pointerEvents: 'box-none' },
  texts: { maxHeight: 380 },
  textsContent: { gap: 8 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8, marginTop: 8 },
});
