const MIN_TARGET_SIZE = 44;

// Runs in the page. A switch's row is its target, and a link can be part of a sentence.
function findControlFaults(minTargetSize) {
  const controls = document.querySelectorAll(
    'button, textarea, input:not([role="switch"]), [tabindex="0"]:not([role="link"], [role="presentation"], a)',
  );
  return [...controls]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .flatMap((control) => {
      const name = (control.ariaLabel || control.innerText).replace(/\s+/g, ' ').slice(0, 60);
      const { width, height } = (control.closest('label') ?? control).getBoundingClientRect();
      if (width === 0 || height === 0) return [];
      if (control.matches('div:not([role])')) return [`control "${name}" has no role`];
      if (Math.round(Math.min(width, height)) >= minTargetSize) return [];
      return [`control "${name}" is ${Math.round(width)} x ${Math.round(height)} points`];
    });
}

// Runs in the page.
function findTextFaults({ allowsSplitWords }) {
  function listAncestors(element) {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  // Text can leave the window inside a row that scrolls, and behind an ellipsis.
  function allowsOverflow(element) {
    const { overflowX, textOverflow } = getComputedStyle(element);
    return overflowX === 'auto' || textOverflow === 'ellipsis';
  }

  function findWordFault(textNode, { 0: word, index }) {
    const range = new Range();
    range.setStart(textNode, index);
    range.setEnd(textNode, index + word.length);
    const { left, right } = range.getBoundingClientRect();
    const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;
    // An e-mail address can be wider than a line.
    const canSplit = allowsSplitWords || textNode.data.includes('@');
    if (lineCount > 1 && !canSplit) return [`word "${word}" is split across lines`];
    const isOutsideWindow = left < 0 || right > innerWidth;
    if (!isOutsideWindow || listAncestors(textNode.parentElement).some(allowsOverflow)) return [];
    return [`word "${word}" is outside the window`];
  }

  return [...document.body.querySelectorAll(':not(script, style, option)')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE)
    .flatMap((textNode) =>
      [...textNode.data.matchAll(/[\p{Script=Latin}\d’]+/gu)].flatMap((match) =>
        findWordFault(textNode, match),
      ),
    );
}

/** Returns a message for each control that is too small or has no role, and each broken word. */
export async function auditLayout(page, { allowsSplitWords }) {
  return [
    ...(await page.evaluate(findControlFaults, MIN_TARGET_SIZE)),
    ...(await page.evaluate(findTextFaults, { allowsSplitWords })),
  ];
}
