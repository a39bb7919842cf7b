const CONTROL_SELECTOR = '[role=checkbox], [role=radio], [role=switch], [role=tab]';

/** A phone's hardware keyboard presses any control with Space. React Native Web does so only for buttons. */
export function enableSpaceKeyPress(): void {
  document.addEventListener('keydown', (event) => {
    const { key, repeat, target } = event;
    if (key !== ' ' || !(target instanceof HTMLElement) || !target.matches(CONTROL_SELECTOR))
      return;
    event.preventDefault();
    if (!repeat) target.click();
  });
}
