/** Presses the button named `name`. The last match is the one in the topmost sheet. */
export function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}
