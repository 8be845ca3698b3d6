/**
 * On a phone, a screen under another keeps its layout. The web stack hides it with `display: none`, and a
 * FlashList whose rows then measure zero renders all of them.
 */
export function keepCoveredLayouts(): void {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
