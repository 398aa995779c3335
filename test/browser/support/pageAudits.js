// Every function here is serialised and runs in the page.

async function findAxeViolations() {
  const { violations } = await window.axe.run();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

function findSmallTargets() {
  const MIN_TARGET_PX = 44;
  const controls = document.querySelectorAll(
    'button, input, textarea, [role=radio], [role=tab], [role=switch], [role=link]',
  );
  return [...controls]
    .filter((control) => control.checkVisibility({ visibilityProperty: true }))
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < MIN_TARGET_PX)
    .map((control) => control.ariaLabel ?? control.textContent);
}

/** Text that extends beyond a container that clips it and cannot scroll along that axis. */
function findClippedText() {
  const TOLERANCE_PX = 1;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ];

  function isClipped(element, { overflow, start, end }) {
    const bounds = element.getBoundingClientRect();
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const mode = getComputedStyle(ancestor)[overflow];
      if (mode === 'auto' || mode === 'scroll') return false;
      const clipBounds = ancestor.getBoundingClientRect();
      const excessPx = Math.max(clipBounds[start] - bounds[start], bounds[end] - clipBounds[end]);
      if (mode === 'hidden' && excessPx > TOLERANCE_PX) return true;
    }
    return false;
  }

  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true, opacityProperty: true }))
    .filter((element) => AXES.some((axis) => isClipped(element, axis)))
    .map((element) => element.textContent);
}

/** Emulates the system text size, which multiplies font size and line height but not icons. */
function scaleText(factor) {
  if (window.isTextScaled) return;
  window.isTextScaled = true;
  const scaledRules = new WeakSet();

  function scaleNewRules() {
    for (const rule of document.getElementById('react-native-stylesheet').sheet.cssRules) {
      if (!rule.style || scaledRules.has(rule)) continue;
      scaledRules.add(rule);
      for (const property of ['fontSize', 'lineHeight']) {
        if (rule.style[property].endsWith('px'))
          rule.style[property] = `${parseFloat(rule.style[property]) * factor}px`;
      }
    }
  }

  scaleNewRules();
  // A component's rules are inserted when it first renders.
  new MutationObserver(scaleNewRules).observe(document.body, { childList: true, subtree: true });
}

module.exports = { findAxeViolations, findSmallTargets, findClippedText, scaleText };
