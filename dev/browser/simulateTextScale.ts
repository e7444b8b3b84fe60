import type { TextProps } from 'react-native';

/** The part of a React fiber that leads from a DOM element to the props of its `Text`. */
interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
  stateNode: unknown;
}

/** react-native-web gives `dir` to every text and text field that is not inside another text. */
const TEXT_SELECTOR = '[dir="auto"]';

/** Reads the limit from the components between `element` and its parent element. */
function findMaxScale(element: HTMLElement): number {
  const [, elementFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
  if (!elementFiber) throw new Error('The element has no __reactFiber property');
  let fiber = (elementFiber as Fiber).return;
  while (fiber && !(fiber.stateNode instanceof Element)) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
    fiber = fiber.return;
  }
  return Infinity;
}

function scaleText(element: HTMLElement, textScale: number): void {
  const scale = Math.min(textScale, findMaxScale(element));
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
  if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
}

/**
 * Enlarges text as a phone's text size setting does. react-native-web has no such setting and
 * drops `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from React's tree.
 */
export function simulateTextScale(textScale: number): void {
  const scaledElements = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      if (!scaledElements.has(element)) scaleText(element, textScale);
      scaledElements.add(element);
    }
  }).observe(document.body, { childList: true, subtree: true });
}
