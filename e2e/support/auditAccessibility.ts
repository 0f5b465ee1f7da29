import type axe from 'axe-core';
import type { Page } from 'playwright/test';

import { setColorScheme } from './rendering';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

const minimumTargetSize = 48;
const wcagTags = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const controlRoles = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'menuitem', 'option'];
const controlSelector = [
  ...controlRoles.map(role => `[role=${role}]`),
  'button, a[href], input, textarea',
].join(', ');

async function findAxeViolations(page: Page, runOnly: string[]): Promise<string[]> {
  const { violations } = await page.evaluate(
    rules =>
      window.axe.run('body', { runOnly: rules, resultTypes: ['violations'], iframes: false }),
    runOnly,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} in ${node.html.slice(0, 200)}`),
  );
}

/** Links inside running text are exempt, as in WCAG. */
function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(controlSelector).evaluateAll(
    (elements: HTMLElement[], minimumSize) =>
      elements
        .filter(element => element.checkVisibility({ visibilityProperty: true }))
        .filter(element => !element.closest('[aria-hidden=true]'))
        .filter(element => getComputedStyle(element).display !== 'inline')
        .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < minimumSize)
        .map(({ ariaLabel, textContent, offsetWidth, offsetHeight }) => {
          return `target-size: "${ariaLabel ?? textContent}" is ${offsetWidth} × ${offsetHeight}`;
        }),
    minimumTargetSize,
  );
}

/** Describes each violation on the page. Only the contrast is checked again in dark mode. */
export async function auditAccessibility(page: Page): Promise<string[]> {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const violations = [
    ...(await findAxeViolations(page, wcagTags)),
    ...(await findSmallTargets(page)),
  ];
  await setColorScheme(page, 'dark');
  return [...violations, ...(await findAxeViolations(page, ['color-contrast']))];
}
