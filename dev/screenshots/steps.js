/** Presses the button named `name`. The last match is the one in the topmost sheet. */
export function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

/** Returns the `steps` of a scene that presses the buttons named `names` in order. */
export function pressButtons(...names) {
  return async (page) => {
    for (const name of names) await pressButton(page, name);
  };
}

/** Returns the `steps` that press the button named `name` and keep its sign-out pending. */
export function startSignOut(name) {
  return async (page) => {
    await page.evaluate(() => {
      globalThis.services.pushService.clearNotifications = () => new Promise(() => {});
    });
    await pressButton(page, name);
    await page.getByText('Signing out…').waitFor();
  };
}
