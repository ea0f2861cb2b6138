const axe = require('axe-core');

const { expect } = require('.');

/** Every rule that axe runs by default, of serious impact or worse. */
exports.expectAccessible = async (page, name) => {
  // The page's security policy forbids a script element.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect
    .soft(
      serious.map(({ id, nodes }) => [id, nodes[0].html]),
      name
    )
    .toEqual([]);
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
