const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { expect, test: base } = require('@playwright/test');

const { holdNotices } = require('./holdNotices');

const OWN_ADDRESS = /^(http:\/\/127\.0\.0\.1:|blob:|data:|about:|mailto:)/;

const watch = (context, problems) => {
  context.on('weberror', event => problems.push(event.error().stack ?? event.error().message));
  context.on('console', message => {
    if (message.text().includes('Content Security Policy')) problems.push(message.text());
  });
  context.on('request', request => {
    if (!OWN_ADDRESS.test(request.url())) problems.push(`A request to ${request.url()}`);
  });
};

const test = base.extend({
  /** Any uncaught error, blocked resource or request to another address fails the test. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  problems: async ({}, provide) => {
    const problems = [];
    await provide(problems);
    expect(problems).toEqual([]);
  },

  context: async ({ context, problems }, provide) => {
    watch(context, problems);
    await context.addInitScript(holdNotices);
    await provide(context);
  },

  /** A browser profile on disk. `open()` gives a new tab, and `restart()` one in a new browser. */
  profile: async ({ playwright, launchOptions, problems }, provide) => {
    const folder = mkdtempSync(join(tmpdir(), 'jewelry-profile-'));
    let context;
    const open = async (address = '/') => {
      if (!context) {
        // Under the test runner, a new context takes its size, locale and address from the config.
        context = await playwright.chromium.launchPersistentContext(folder, launchOptions);
        watch(context, problems);
        await context.addInitScript(holdNotices);
      }
      const page = await context.newPage();
      await page.goto(address);
      return page;
    };
    const restart = async address => {
      await context.close();
      context = undefined;
      return open(address);
    };
    await provide({ open, restart });
    await context?.close();
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  },
});

/** Answers the file chooser that `action` opens, with a path or `{ name, mimeType, buffer }`. */
const chooseFile = async (page, action, file) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), action()]);
  await chooser.setFiles(file);
};

/** The download that `action` starts, as `{ name, path }`. */
const takeDownload = async (page, action) => {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  return { name: download.suggestedFilename(), path: await download.path() };
};

module.exports = { chooseFile, expect, takeDownload, test };
