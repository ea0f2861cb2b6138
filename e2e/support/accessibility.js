const axe = require('axe-core');

const { expect } = require('.');

/** The rules whose result changes with the theme, the window's size or the size of text. */
exports.VISUAL_RULES = ['color-contrast', 'link-in-text-block', 'scrollable-region-focusable'];

/** No fault of serious impact or worse, by every rule that axe runs by default or by `rules`. */
exports.expectAccessible = async (page, name, rules) => {
  // The page's security policy forbids a script element.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const faults = await page.evaluate(async runOnly => {
    // Pages behind the one in front are inert, and were checked when they were in front.
    const { violations } = await window.axe.run(
      { exclude: ['[inert]'] },
      {
        resultTypes: ['violations'],
        selectors: false,
        // This rule is slow, and its faults are never serious.
        rules: { region: { enabled: false } },
        ...(runOnly && { runOnly }),
      }
    );
    return violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes }) => [id, nodes[0].html]);
  }, rules);
  expect.soft(faults, name).toEqual([]);
};

/** No control or text pokes past the window's sides, unless it is in a strip that scrolls. */
exports.expectToFit = async (page, name) => {
  const overflowing = await page.evaluate(() => {
    const scrollsSideways = element =>
      !!element &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll(':is([dir=auto], button, input):not([inert] *)')]
      .filter(element => {
        const { left, right } = element.getBoundingClientRect();
        return (left < -1 || right > window.innerWidth + 1) && !scrollsSideways(element);
      })
      .map(element => element.textContent || element.ariaLabel);
  });
  expect.soft(overflowing, name).toEqual([]);
};
