const SCREEN = '[role=main]';

/**
 * A function to call when the screen has changed. If that took the keyboard's focus with it, focus
 * goes to the new screen: back to where it was, on one that has been visited.
 */
export function focusKeeper(): () => void {
  const lastFocused = new WeakMap<Element, HTMLElement>();
  document.addEventListener('focusin', ({ target }) => {
    const screen = target instanceof HTMLElement && target.closest(SCREEN);
    if (screen) lastFocused.set(screen, target);
  });

  const isShown = (element: Element | null | undefined): boolean =>
    Boolean(element?.getClientRects().length);
  function keepFocus(): void {
    if (document.activeElement !== document.body && isShown(document.activeElement)) return;
    const screen = [...document.querySelectorAll<HTMLElement>(SCREEN)].find(isShown);
    const target = screen && [lastFocused.get(screen), screen].find(isShown);
    target?.focus({ preventScroll: true });
  }
  return () => void requestAnimationFrame(keepFocus);
}
