import type { ComponentProps, ReactElement } from 'react';
import type { MatchRange } from '@/shared/api';
import { useColors } from '@/shared/theme';
import { Text } from './Text';

const MAX_LEADING_LENGTH = 40;
const MAX_LENGTH = 300;

type Segment = { text: string; isMatch: boolean };

/** Starts at a word shortly before the first match, so that the match is within the visible lines. */
function findExcerptStart(text: string, firstMatchStart: number): number {
  if (firstMatchStart <= MAX_LEADING_LENGTH) {
    return 0;
  }
  const earliestStart = firstMatchStart - MAX_LEADING_LENGTH;
  const spaceOffset = text.slice(earliestStart, firstMatchStart).search(/\s/);
  return spaceOffset === -1 ? firstMatchStart : earliestStart + spaceOffset + 1;
}

function buildExcerpt(text: string, matches: MatchRange[]): Segment[] {
  const excerptStart = findExcerptStart(text, matches[0]?.start ?? 0);
  const segments: Segment[] = [{ text: excerptStart > 0 ? '…' : '', isMatch: false }];
  let index = excerptStart;
  for (const { start, end } of matches.filter(match => match.start < excerptStart + MAX_LENGTH)) {
    segments.push(
      { text: text.slice(index, start), isMatch: false },
      { text: text.slice(start, end), isMatch: true },
    );
    index = end;
  }
  segments.push({ text: text.slice(index, index + MAX_LENGTH), isMatch: false });
  return segments
    .filter(segment => segment.text !== '')
    .map(segment => ({ ...segment, text: segment.text.replace(/\s+/g, ' ') }));
}

type HighlightedTextProps = ComponentProps<typeof Text> & { text: string; ranges?: MatchRange[] };

/** An excerpt of `text` on one paragraph, with the server's match `ranges` inverted. */
export function HighlightedText({ text, ranges = [], ...props }: HighlightedTextProps): ReactElement {
  const backgroundColor = useColors().foreground;
  return (
    <Text {...props}>
      {buildExcerpt(text, ranges).map((segment, index) =>
        segment.isMatch ? (
          <Text
            key={index}
            variant={props.variant}
            color="background"
            style={{ backgroundColor }}
            testID="match"
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
