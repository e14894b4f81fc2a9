/** Opens the preview on Tuesday 2027-03-23. parameters are those of the preview's URL. */
export async function openPreview(page, parameters) {
  await page.goto(`/?${new URLSearchParams({ now: '2027-03-23T09:41', ...parameters })}`);
  await page.getByRole('heading').first().waitFor();
}

/** Clicks the visible button, tab or chip with this exact name, or whose name matches a RegExp. */
export async function clickControl(page, name) {
  const [button, ...otherControls] = ['button', 'tab', 'radio', 'checkbox'].map((role) =>
    page.getByRole(role, { name, exact: true }),
  );
  await otherControls
    .reduce((locator, other) => locator.or(other), button)
    .first()
    .click();
}

export async function fillField(page, label, text) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}
