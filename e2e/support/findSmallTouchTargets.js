/** Runs in the page. Returns the name and size of each visible control that is too small for a thumb. */
export function findSmallTouchTargets() {
  const MIN_SIZE = 44;
  const selector = ['button', 'checkbox', 'radio', 'switch', 'tab']
    .map(role => `[role=${role}]`)
    .join();

  return [...document.querySelectorAll(selector)]
    .filter(control => control.checkVisibility())
    .filter(
      control => Math.min(control.offsetWidth, control.offsetHeight) < MIN_SIZE,
    )
    .map(
      control =>
        `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}x${control.offsetHeight}`,
    );
}
