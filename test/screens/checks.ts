import axe from 'axe-core';

const RAW_VALUE = /\{\{|undefined|\bNaN\b|\[object|[0-9a-f]{8}-[0-9a-f]{4}-|\d{4}-\d\d-\d\dT/;

/** Lists text that crosses the side of the window, other than inside a horizontal scroller. */
function findOverflowingText() {
  const isInScroller = (element) =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      isInScroller(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > window.innerWidth + 1) && !isInScroller(element);
    })
    .map((element) => element.textContent);
}

export async function listAccessibilityViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`
    );
}

export async function listOverflows(page) {
  const texts = await page.evaluate(findOverflowingText);
  return texts.map((text) => `Overflow at ${page.viewportSize().width}: ${text}`);
}

export async function listRawValues(page) {
  const lines = (await page.locator('body').innerText()).split('\n');
  return lines.filter((line) => RAW_VALUE.test(line));
}
