import axe from 'axe-core';

/** Returns the rule and the first element of each violation whose impact is in `impacts`. */
export async function listAxeViolations(
  page,
  impacts = ['minor', 'moderate', 'serious', 'critical'],
) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    "axe.run({ resultTypes: ['violations'], selectors: false }).then((result) => result.violations)",
  );
  return violations
    .filter(({ impact }) => impacts.includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Returns the text of each view that clips or scrolls horizontally without an ellipsis. */
export function listOverflowingTexts(page) {
  return page.locator('div').evaluateAll((views) =>
    views
      .filter((view) => view.scrollWidth > view.clientWidth + 1)
      .filter((view) => {
        const { overflowX, textOverflow } = getComputedStyle(view);
        return overflowX !== 'visible' && textOverflow !== 'ellipsis';
      })
      .map((view) => view.textContent),
  );
}
