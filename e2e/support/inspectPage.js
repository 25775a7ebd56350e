/** Resolves to every text, accessible name and placeholder of the app. */
export function readPageTexts(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('#root *:not([data-testid="stand-in-menu"])')]
      .flatMap(element => [
        ...[...element.childNodes].map(node => node.nodeValue),
        element.getAttribute('aria-label'),
        element.getAttribute('aria-valuetext'),
        element.getAttribute('placeholder'),
      ])
      .filter(Boolean),
  );
}

/** Resolves to the markup of each focusable control that lacks a role or an accessible name. */
export function findUnlabelledControls(page) {
  return page.evaluate(() =>
    [
      ...document.querySelectorAll(
        '#root :is([tabindex="0"], button, input, textarea, [role="slider"])',
      ),
    ]
      .filter(control => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
      .filter(control => {
        const hasRole = control.matches('[role], button, input, textarea');
        return !hasRole || !control.getAttribute('aria-label');
      })
      .map(control => control.outerHTML.slice(0, 200)),
  );
}
