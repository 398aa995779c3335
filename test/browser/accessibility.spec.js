const { memosTitled } = require('../support/records');
const { test, expect } = require('./support');
const { findAxeViolations, findClippedText, findSmallTargets, scaleText } = require('./support/pageAudits');
const { visitScreens } = require('./support/visitScreens');

const LAYOUT_CASES = [
  { language: 'en', colorScheme: 'light', width: 390, height: 844, textScale: 1 },
  { language: 'ja', colorScheme: 'dark', width: 390, height: 844, textScale: 1 },
  { language: 'en', colorScheme: 'dark', width: 320, height: 568, textScale: 1 },
  { language: 'ja', colorScheme: 'light', width: 320, height: 568, textScale: 1 },
  { language: 'en', colorScheme: 'light', width: 320, height: 693, textScale: 2 },
  { language: 'ja', colorScheme: 'dark', width: 320, height: 693, textScale: 2 },
];

test.describe.configure({ timeout: 240_000 });

for (const colorScheme of ['light', 'dark']) {
  test(`axe-core finds no serious or critical violation in the ${colorScheme} theme`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.addInitScript({ path: require.resolve('axe-core/axe.min.js') });
    await visitScreens(app, 'en', async (screenName) => {
      expect.soft(await page.evaluate(findAxeViolations), screenName).toEqual([]);
    });
  });
}

test('every control is at least 44 px on a 320 px screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await visitScreens(app, 'en', async (screenName) => {
    expect.soft(await page.evaluate(findSmallTargets), screenName).toEqual([]);
  });
});

for (const { language, colorScheme, width, height, textScale } of LAYOUT_CASES) {
  const caseName = `${language}-${colorScheme}-${width}px-${textScale}x`;

  test.describe(caseName, () => {
    test.use({ locale: language, colorScheme, viewport: { width, height } });

    test('no text is clipped', async ({ app, page }) => {
      await visitScreens(app, language, async (screenName) => {
        await page.evaluate(scaleText, textScale);
        await page.screenshot({ path: `test-results/screens/${caseName}/${screenName}.png` });
        await expect.soft.poll(() => page.evaluate(findClippedText), screenName).toEqual([]);
      });
    });
  });
}

test('with reduced motion a released row returns without animating', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open(memosTitled('Spur'));
  const getRowX = async () => (await app.row('Spur').boundingBox()).x;
  await app.fingers.down(await app.pointOn('Spur'));
  await app.fingers.move([{ dx: 40 }], 20);
  await expect.poll(getRowX).toBe(56);
  await app.row('Spur').evaluate((row) => {
    window.rowPositions = new Set([row.getBoundingClientRect().x]);
    const observer = new MutationObserver(() => window.rowPositions.add(row.getBoundingClientRect().x));
    observer.observe(row.parentElement, { attributes: true });
  });

  await app.fingers.up();

  await expect.poll(getRowX).toBe(16);
  expect(await page.evaluate(() => [...window.rowPositions])).toEqual([56, 16]);
});

test('a toast is inside a live region', async ({ app, page }) => {
  await app.open(memosTitled('Spur'));
  await app.swipeRight('Spur');
  await expect(page.getByRole('status')).toContainText('On hold');
});
