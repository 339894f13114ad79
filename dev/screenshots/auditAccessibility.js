import axe from 'axe-core';

// The rules that also hold on a phone. VoiceOver cannot reach a control inside another control.
const RULE_IDS = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'nested-interactive',
];

// Runs in the page.
async function findViolations(ruleIds) {
  const options = { runOnly: ruleIds, resultTypes: ['violations'], elementRef: true };
  const { violations } = await globalThis.axe.run(options);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ element, any }) => {
      const name = element.ariaLabel || element.innerText || element.outerHTML;
      const contrastRatio = any[0]?.data?.contrastRatio;
      return `${id}: "${name.replace(/\s+/g, ' ').slice(0, 60)}"${contrastRatio ? ` has ${contrastRatio}:1` : ''}`;
    }),
  );
}

/** Returns a message for each control without a name and each text with a contrast below 4.5:1. */
export async function auditAccessibility(page) {
  if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(axe.source);
  return page.evaluate(findViolations, RULE_IDS);
}
