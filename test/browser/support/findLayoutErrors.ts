/** Lists clipped or overflowing content on the top screen or dialog. Pass it to `page.evaluate`. */
export function findLayoutErrors(): string[] {
  const MIN_SCROLL_VIEW_HEIGHT = 120;
  /** Words of up to 13 characters. A longer token, such as an email address, is allowed to wrap. */
  const WORD_PATTERN = /(?<!\S)[\p{L}\d:’]{2,13}(?=[,.?]?(\s|$))/gu;
  /** Inactive tabs, and inputs that scroll their own text. */
  const EXCLUDED_SELECTOR = '[aria-hidden=true] main, textarea';
  const root = document.querySelector('[aria-modal]') ?? document.querySelector('.app')!;

  const isScrollView = (element: HTMLElement) =>
    element.tagName === 'DIV' && getComputedStyle(element).overflowY === 'auto';

  /** Whether overflowing `element` is visible to the user: it clips, has a background or is a control. */
  function hasVisibleBounds(element: HTMLElement) {
    const { overflowY, backgroundColor } = getComputedStyle(element);
    return (
      overflowY !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)' || element.tabIndex >= 0
    );
  }

  function findElementError(element: HTMLElement) {
    const { left, right } = element.getBoundingClientRect();
    if (element.tabIndex === 0 && (left < -1 || right > innerWidth + 1))
      return 'control outside the viewport';
    const overflowsX = element.scrollWidth > element.clientWidth + 1;
    if (overflowsX && getComputedStyle(element).whiteSpace === 'nowrap') return 'truncated text';
    if (!isScrollView(element)) return null;
    if (overflowsX) return 'horizontal overflow';
    const minHeight = Math.min(element.scrollHeight, MIN_SCROLL_VIEW_HEIGHT);
    return element.clientHeight < minHeight
      ? `scroll view only ${element.clientHeight}px high`
      : null;
  }

  function findSplitWordError(textNode: Text) {
    const range = new Range();
    for (const { 0: word, index } of textNode.data.matchAll(WORD_PATTERN)) {
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lineTops.size > 1) return `line break inside "${word}"`;
    }
    return null;
  }

  function findClippedTextError(textNode: Text) {
    const element = textNode.parentElement!;
    const range = new Range();
    range.selectNode(textNode);
    // `numberOfLines` may truncate multi-line text inside a control that opens the full text.
    const isPreview = element.style.webkitLineClamp && element.closest('button, [aria-checked]');
    const text = (isPreview ? element : range).getBoundingClientRect();
    // Glyph boxes and trailing spaces extend slightly beyond the line box.
    const tolerance = parseFloat(getComputedStyle(element).fontSize) / 3;

    let isInScrollView = false;
    for (let ancestor = element; ancestor !== root; ancestor = ancestor.parentElement!) {
      isInScrollView ||= isScrollView(ancestor);
      if (!hasVisibleBounds(ancestor)) continue;
      const bounds = ancestor.getBoundingClientRect();
      const overflowX = Math.max(bounds.left - text.left, text.right - bounds.right);
      const overflowY = Math.max(bounds.top - text.top, text.bottom - bounds.bottom);
      if (overflowX > tolerance) return 'text clipped horizontally';
      if (overflowY > tolerance && !isInScrollView) return 'text clipped vertically';
    }
    return null;
  }

  return [...root.querySelectorAll<HTMLElement>('*')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .filter((element) => !element.closest(EXCLUDED_SELECTOR))
    .flatMap((element) => {
      const textNodes = [...element.childNodes]
        .filter((node) => node instanceof Text)
        .filter(({ data }) => /[\p{L}\d]/u.test(data));
      const errors = [
        findElementError(element),
        ...textNodes.map(findSplitWordError),
        ...textNodes.map(findClippedTextError),
      ];
      return errors
        .filter((error) => error !== null)
        .map((error) => `${error}: ${(element.ariaLabel ?? element.textContent).slice(0, 40)}`);
    });
}
