import * as textModule from '@/shared/ui/Text';

/** Returns a function that lists the texts rendered since its previous call. Install it before rendering. */
export function spyOnTextRenders() {
  const renderText = jest.spyOn(textModule, 'Text');
  return function takeRenderedTexts() {
    const texts = renderText.mock.calls.map(([{ children }]) => [children].flat(2).filter(Boolean).join(''));
    renderText.mockClear();
    return texts;
  };
}
