import { MIN_TOUCH_SIZE } from '../../src/constants/tokens.js';

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'switch', 'tab', 'textbox'];
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  '[tabindex="0"]',
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
].join(',');

/** Runs in the page. Skips the elements that a screen reader cannot reach. */
function describeControls(elements) {
  return elements
    .filter((element) => !element.closest('[aria-hidden="true"], [data-testid="dev-menu"]'))
    .map((element) => ({
      role: element.matches('input, textarea') ? 'textbox' : element.role,
      name: element.ariaLabel ?? element.textContent,
      width: element.offsetWidth,
      height: element.offsetHeight,
    }));
}

function isAccessibleControl({ role, name, width, height }) {
  // An icon's glyph is text too, so a name needs a letter or a digit.
  const hasName = /[\p{L}\d]/u.test(name);
  return CONTROL_ROLES.includes(role) && hasName && Math.min(width, height) >= MIN_TOUCH_SIZE;
}

/** Lists the controls on the current screen that lack a role, a name or a 48-point target. */
export async function listControlViolations(page) {
  const controls = page.locator(CONTROL_SELECTOR).filter({ visible: true });
  const descriptions = await controls.evaluateAll(describeControls);
  return descriptions.filter((description) => !isAccessibleControl(description));
}
