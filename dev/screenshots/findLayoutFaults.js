/** Runs in the page. Lists the visible controls that are unlabelled or smaller than 48 pt. */
function findLayoutFaults() {
  const MIN_TARGET_SIZE = 47.5;
  const selector = ['button', 'tab', 'radio', 'switch', 'checkbox']
    .map(role => `[role="${role}"]`)
    .join();

  return [...document.querySelectorAll(selector)]
    .filter(
      control =>
        control.checkVisibility() && !control.closest('[aria-hidden="true"]'),
    )
    .flatMap(control => {
      const name = control.getAttribute('aria-label') ?? control.textContent;
      const {width, height} = control.getBoundingClientRect();
      if (name.trim() === '') {
        return ['a control has no label'];
      }
      return Math.min(width, height) < MIN_TARGET_SIZE
        ? [`"${name}" is ${Math.round(width)}x${Math.round(height)} pt`]
        : [];
    });
}

module.exports = {findLayoutFaults};
