// Events are dispatched directly, because screenshot tests hide the menu.
async function pressMenuControl(container, role, name) {
  await container.getByRole(role, { name, includeHidden: true }).dispatchEvent('click');
}

async function toggleDevMenu(page) {
  await pressMenuControl(page, 'button', 'Dev menu');
}

export async function loadDemoWard(page) {
  await toggleDevMenu(page);
  await pressMenuControl(page, 'button', 'demo ward');
}

/** For example, `selectServiceMode(page, 'Report service', 'unreachable')`. */
export async function selectServiceMode(page, serviceLabel, mode) {
  const selector = page.getByRole('radiogroup', { name: serviceLabel, includeHidden: true });
  await toggleDevMenu(page);
  await pressMenuControl(selector, 'radio', mode);
  await toggleDevMenu(page);
}
