import { reaction } from 'mobx';
import { Dimensions, type TextProps } from 'react-native';
import type { Simulator } from '../browser/Simulator';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

const TEXT_SELECTOR = ':is(.app, [aria-modal]) [style*="font-size"]';

/** Applies the simulator's `fontScale` to `Dimensions` and to all text. React Native Web fixes it at 1. */
export function simulateFontScale(simulator: Simulator): void {
  // Registered before the app renders, so it runs before any `useWindowDimensions` listener.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = simulator.settings.fontScale;
  });
  const textObserver = new MutationObserver(() => scaleText(simulator.settings.fontScale));

  reaction(
    () => simulator.settings.fontScale,
    (fontScale) => {
      if (fontScale === Dimensions.get('window').fontScale) return;
      visualViewport?.dispatchEvent(new Event('resize'));
      scaleText(fontScale);
      textObserver.observe(document.body, { childList: true, subtree: true });
    },
    { fireImmediately: true },
  );
}

/** phoneScreen.css applies the two custom properties. */
function scaleText(fontScale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
    const { style } = element;
    const scale = Math.min(fontScale, getMaxFontScale(element));
    const lineHeight = style.lineHeight ? `calc(${style.lineHeight} * ${scale})` : 'normal';
    style.setProperty('--scaled-font-size', `calc(${style.fontSize} * ${scale})`);
    style.setProperty('--scaled-line-height', lineHeight);
  }
}

/** React Native Web does not pass the scaling props to the DOM, so they are read from React's fiber tree. */
function getMaxFontScale(element: Element): number {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  if (!fiberKey) throw new Error(`<${element.localName}> has no __reactFiber$ property`);

  let fiber = (Reflect.get(element, fiberKey) as Fiber).return;
  // A string type marks the parent DOM element, where the search ends.
  while (fiber && typeof fiber.type !== 'string') {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    fiber = fiber.return;
  }
  return Infinity;
}
