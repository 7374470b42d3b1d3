import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Linking, Text as Span } from 'react-native';
import { getTextDirection, isolateText } from '@/shared/lib';
import { createThemedStyles } from '@/shared/theme';
import { Text } from '@/shared/ui';
import { splitMessageText, type MessageToken } from './message-tokens';

const RIGHT_TO_LEFT_MARK = '\u200f';

/** A message's text, with links and mentions, in its own direction. */
export function MessageText({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const tokens = useMemo(() => splitMessageText(text), [text]);
  const isRightToLeft = getTextDirection(text) === 'rtl';

  function renderToken(token: MessageToken, index: number): ReactNode {
    const content = isRightToLeft ? isolateText(token.text) : token.text;
    if (token.type === 'link') {
      return (
        <Span key={index} role="link" onPress={() => Linking.openURL(token.url)} style={styles.link}>
          {content}
        </Span>
      );
    }
    return token.type === 'mention' ? (
      <Span key={index} style={styles.mention}>
        {content}
      </Span>
    ) : (
      token.text
    );
  }

  return (
    <Text align="content">
      {/* Android ignores `writingDirection` and would take the direction of a leading mention. */}
      {isRightToLeft && RIGHT_TO_LEFT_MARK}
      {tokens.map(renderToken)}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  link: { textDecorationLine: 'underline' },
  mention: { backgroundColor: colors.fillStrong, borderRadius: 4 },
}));
