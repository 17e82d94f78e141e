const LONG_PRESS_MS = 500;

/**
 * On a phone, react-native-screens keeps keyboard focus out of the screen beneath a sheet. Its
 * browser build only marks that screen `aria-hidden`.
 */
export function trapFocusInSheets(): void {
  document.addEventListener('focusin', ({ target }) => {
    if (target instanceof Element && target.closest('[aria-hidden="true"]')) {
      document.querySelector<HTMLElement>('[role="dialog"] [tabindex="0"]')?.focus();
    }
  });
}

/** A browser may send a click after a long press, to the sheet that the press has just opened. */
export function suppressClickAfterLongPress(): void {
  let touchStartMs = 0;
  document.addEventListener('touchstart', event => (touchStartMs = event.timeStamp));
  document.addEventListener('touchend', event => {
    if (event.cancelable && event.timeStamp - touchStartMs > LONG_PRESS_MS) event.preventDefault();
  });
}
