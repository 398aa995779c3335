const { aMemo, memosTitled } = require('../support/records');
const { test, expect } = require('./support');

test('a fresh install has no memos, no markers and no badge', async ({ app }) => {
  await app.open();
  await expect(app.text('No memos yet. Tap + to add your first part, job or setup.')).toBeVisible();
  await app.tab('Calendar').click();
  await expect(app.text('Add photos with +')).toBeVisible();
  await expect(app.id('photo-count')).toHaveCount(0);
  await app.expectBadge(0);
  expect(await app.activity()).toEqual([]);
});

test('"+", type, back makes a red memo and a badge that outlast a reload', async ({ app, page }) => {
  await app.startMemo();
  await expect(app.title).toBeFocused();
  await page.keyboard.type('Spur gear 64T');
  await expect.poll(app.memos).toHaveLength(1);
  expect(await app.activity()).toEqual([]);
  await app.back();
  await app.expectBar('Spur gear 64T', 'red');
  await expect(app.row('Spur gear 64T')).toContainText(/Purchase.*Today/);
  await app.expectBadge(1);
  await expect.poll(app.activity).toEqual(['Asked for notification permission']);

  await page.reload();
  await app.expectBar('Spur gear 64T', 'red');
  await app.expectBadge(1);
  expect(await app.activity()).toEqual([]);
});

test('filters combine, leave the badge alone, and give a new memo its category', async ({ app }) => {
  await app.open([
    aMemo({ title: 'Old setup', category: 'setup', state: 'done' }),
    aMemo({ title: 'Carpet', category: 'setup' }),
    aMemo({ title: 'Pinion' }),
  ]);
  await app.expectTitles(['Carpet', 'Pinion', 'Old setup']);
  await expect(app.chip('Undecided')).toHaveText('Undecided2');
  await app.chip('Setup').click();
  await app.expectTitles(['Carpet', 'Old setup']);
  await app.chip('Done').click();
  await app.expectTitles(['Old setup']);
  await app.expectBadge(2);

  await app.id('memo-add').click();
  await expect(app.chip('Setup')).toBeChecked();
  await app.title.fill('Asphalt');
  await app.back();
  await app.expectBar('Asphalt', 'red');
  await expect(app.chip('All')).toBeChecked();
});

test('search ignores case and width, and shows the line that was hit', async ({ app }) => {
  await app.open([
    aMemo({ title: 'Service', body: 'Clean chassis\nRefill the diff' }),
    aMemo({ title: 'Spur', partNumber: 'MZW-438' }),
    aMemo({ title: 'ダンパー' }),
  ]);
  await expect(app.row('Service')).toContainText('Clean chassis');
  await app.search.fill('DIFF');
  await app.expectTitles(['Service']);
  await expect(app.row('Service')).toContainText('Refill the diff');
  await app.search.fill('ＭＺＷー４３８');
  await app.expectTitles(['Spur']);
  await app.search.fill('ﾀﾞﾝﾊﾟｰ');
  await app.expectTitles(['ダンパー']);
  await app.search.fill('(.*');
  await expect(app.text('No memos match.')).toBeVisible();
  await app.button('Clear search').click();
  await expect(app.search).toHaveValue('');
  await app.expectTitles(['Service', 'Spur', 'ダンパー']);
});

test('a long list draws few rows, fits six, and keeps its place under the editor', async ({ app, page }) => {
  await app.open(
    Array.from({ length: 2000 }, (_, index) => aMemo({ title: `Part ${index}.`, body: 'Note' })),
  );
  await expect(app.row('Part 5.')).toBeInViewport({ ratio: 1 });
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 84 * 50);
  await expect(app.row('Part 53.')).toBeInViewport();
  await app.row('Part 53.').click();
  await app.body.fill('Changed');
  await expect.poll(async () => (await app.memos()).some((memo) => memo.body === 'Changed')).toBe(true);
  expect(await page.locator('*').count()).toBeLessThan(1500);
  await app.back();
  await app.tab('Calendar').click();
  await expect(app.search).toBeHidden();
  await app.tab('Memos').click();
  await expect(app.row('Part 52.')).toBeInViewport();
  expect(await page.locator('*').count()).toBeLessThan(1500);

  await app.id('memo-add').click();
  await app.title.fill('Brand new');
  await app.back();
  await expect(app.row('Brand new')).toBeInViewport();
});

test('the badge switch and a refused permission', async ({ app, page }) => {
  await app.open();
  await app.set({ notifications: 'denied' });
  await app.open(memosTitled('Spur', 'Pinion'), '/settings');
  const notice = page.getByRole('link', { name: 'Allow notifications in system settings' });
  await notice.click();
  expect(await app.activity()).toContain('Opened system settings');
  await app.expectBadge(0);

  await app.set({ notifications: 'granted' });
  await expect(notice).toBeHidden();
  await app.expectBadge(2);
  await page.getByRole('switch', { name: 'Icon badge' }).click();
  await app.expectBadge(0);
  await page.reload();
  await expect(page.getByRole('switch')).not.toBeChecked();
});

test('a damaged value is reported and costs only its own memo', async ({ app, page }) => {
  await app.open([aMemo({ id: 'a', title: 'Lost' }), aMemo({ id: 'b', title: 'Kept' })]);
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => localStorage[name].includes('Lost'));
    localStorage[key] = localStorage[key].slice(0, 60);
  });
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('damaged');
  await app.expectTitles(['Kept']);
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1200, height: 900 }, isMobile: false, hasTouch: false });

  test('the panel loads samples, a mouse swipes, and Reset empties', async ({ app, page }) => {
    await app.open();
    await app.button('Load sample data').click();
    await expect(page.getByLabel('Number on the icon')).toHaveText('3', { timeout: 20_000 });
    const { x, y, width } = await app.row('Spur gear 64T').boundingBox();
    expect(width).toBe(358);
    await page.mouse.move(x + 60, y + 30);
    await page.mouse.down();
    await page.mouse.move(x + 240, y + 34, { steps: 6 });
    await page.mouse.up();
    await app.expectBar('Spur gear 64T', 'amber');
    await expect(page.getByLabel('Number on the icon')).toHaveText('2');
    await expect(page).toHaveURL('/');

    await app.button('Reset').click();
    await expect(page.getByText('No memos yet')).toBeVisible();
  });
});
