import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getTextDirection } from '@/shared/lib';
import { createThemedStyles, GUTTER } from '@/shared/theme';
import { Text } from '@/shared/ui';
import { useContentLayout } from './use-content-layout';

/** The invisible mark gives the prompt a direction, and right-to-left text mirrors its glyph. */
export function Prompt({ isRtl }: { isRtl: boolean }): ReactElement {
  return (
    <Text aria-hidden variant="title">
      {isRtl ? '\u200f>' : '\u200e>'}
    </Text>
  );
}

export function QuestionRow({ question }: { question: string }): ReactElement {
  const styles = useStyles();
  const layout = useContentLayout(getTextDirection(question));
  return (
    <View style={[layout.row, styles.row]}>
      <Prompt isRtl={layout.isRtl} />
      <Text selectable role="heading" align={layout.align} style={styles.question}>
        {question}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    alignItems: 'baseline',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    backgroundColor: colors.fillSubtle,
  },
  question: { flex: 1 },
}));
