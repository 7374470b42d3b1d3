import { tokenize } from 'linkifyjs';

export type MessageToken =
  { type: 'text' | 'mention'; text: string } | { type: 'link'; text: string; url: string };

// Not inside an email address or a URL, and without the full stop that ends a sentence.
const MENTION = /((?<![\w.@/-])@[\w.-]*\w)/;
const OPENABLE_URL = /^(https?|mailto):/i;

export function splitMessageText(text: string): MessageToken[] {
  return text.split(MENTION).flatMap((part, index): MessageToken[] => {
    if (index % 2 === 1) {
      return [{ type: 'mention', text: part }];
    }
    return tokenize(part).map(token =>
      token.isLink && OPENABLE_URL.test(token.toHref('https'))
        ? { type: 'link', text: token.v, url: token.toHref('https') }
        : { type: 'text', text: token.v },
    );
  });
}

export function hasLink(text: string): boolean {
  return splitMessageText(text).some(({ type }) => type === 'link');
}
