// Role queries skip covered screens and whatever is behind an open sheet.

/** A menu row also matches by its label alone, although its name includes its detail text. */
export function getButton(page, name) {
  const button = page.getByRole('button', { name, exact: true });
  if (name instanceof RegExp) return button;
  const menuRowLabel = page.getByTestId('menu-row-label').getByText(name, { exact: true });
  return button.or(page.getByRole('button').filter({ has: menuRowLabel }));
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Presses the buttons `names` in order. A name is a string or a RegExp. */
export async function pressButtons(page, ...names) {
  for (const name of names) await getButton(page, name).click();
}

export async function fillFields(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await getField(page, label).fill(text);
}

export function selectOption(page, name, label) {
  return page.getByRole('combobox', { name, exact: true }).selectOption({ label });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export async function startAsGuest(page) {
  await page.goto('/');
  await pressButtons(page, 'Continue as guest');
  await page.getByRole('tab', { name: 'Jobs' }).waitFor();
}
