import type { ReactElement } from 'react';
import { createThemedStyles, RADIUS, TOUCH_TARGET } from '@/shared/theme';
import { Text, Touchable } from '@/shared/ui';

type QuestionButtonProps = { label: string; isDisabled: boolean; onPress: () => void };

/** A question that one tap asks. */
export function QuestionButton({ label, isDisabled, onPress }: QuestionButtonProps): ReactElement {
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={useStyles().button}>
      <Text variant="secondary" color="foreground" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: TOUCH_TARGET,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 2,
    borderColor: colors.fillStrong,
    borderRadius: RADIUS.control,
  },
}));
