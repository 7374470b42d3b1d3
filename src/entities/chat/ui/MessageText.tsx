import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Text as Span } from 'react-native';
import { getTextDirection, isolateText } from '@/shared/lib';
import { createThemedStyles } from '@/shared/theme';
import { openLink, Text } from '@/shared/ui';
import { splitMessageText, type MessageToken } from './message-tokens';

const RIGHT_TO_LEFT_MARK = '\u200f';

type MessageTextProps = {
  text: string;
  /** A link takes the touch from its row, so it needs the row's handler. */
  onLongPress?: () => void;
};

/** A message's text, with links and mentions, in its own direction. */
export function MessageText({ text, onLongPress }: MessageTextProps): ReactElement {
  const styles = useStyles();
  const tokens = useMemo(() => splitMessageText(text), [text]);
  const isRightToLeft = getTextDirection(text) === 'rtl';

  function renderToken(token: MessageToken, index: number): ReactNode {
    const content = isRightToLeft ? isolateText(token.text) : token.text;
    if (token.type === 'link') {
      return (
        <Span
          key={index}
          role="link"
          onPress={() => openLink(token.url)}
          onLongPress={onLongPress}
          style={styles.link}
        >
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
