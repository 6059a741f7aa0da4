/** `scope` is a page or a locator; `options` go to `getByRole`. */
export function getButton(scope, name, options) {
  return scope.getByRole("button", { name, ...options });
}

export function pressButton(scope, name, options) {
  return getButton(scope, name, options).click();
}
