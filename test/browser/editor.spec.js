const { aMemo } = require('../support/records');
const { test, expect, centreOf } = require('./support');

const RED = 'rgb(192, 38, 27)';

test('Copy and Copy body fill the clipboard', async ({ app }) => {
  await app.edit(aMemo({ partNumber: 'MZW-438', body: 'Line one\nLine two 🏁' }));
  await app.button('Copy').click();
  await expect(app.toast).toHaveText('Copied');
  expect(await app.clipboard()).toBe('MZW-438');
  await app.button('Copy body').click();
  await expect.poll(app.clipboard).toBe('Line one\nLine two 🏁');
});

test('Search web copies the part number when offline', async ({ app, page }) => {
  await app.edit(aMemo({ partNumber: 'MZW-438' }));
  await app.set({ offline: true });
  await app.button('Search web').click();
  await expect(app.toast).toHaveText('No connection — part number copied instead');
  expect(await app.clipboard()).toBe('MZW-438');
  expect(await page.evaluate(() => window.preview.opened)).toEqual([]);
});

test('the engine and default limit outlast a restart and reach the editor', async ({ app, page }) => {
  await app.open([], '/settings');
  await app.chip('DuckDuckGo').click();
  await app.field('Default Post limit').fill('２８０');
  await app.startMemo();
  await app.chip('Post').click();
  await expect(app.counter).toHaveText('0 / 280');
  await app.partNumber.fill(' #3775 ');
  await app.button('Search web').click();
  await expect
    .poll(() => page.evaluate(() => window.preview.opened))
    .toEqual(['https://duckduckgo.com/?q=%233775']);
});

test('a default limit out of range is refused whole', async ({ app, page }) => {
  await app.open([], '/settings');
  await app.field('Default Post limit').clear();
  await page.keyboard.type('20000');
  await expect(page.getByRole('alert')).toContainText('1 to 10,000');
  expect((await app.stored()).settings.defaultPostLimit).toBe(140);
});

test('a post over its limit counts in red and still saves', async ({ app }) => {
  const post = '走行会ありがとう!!🏁🏎';
  await app.edit(aMemo({ title: 'Report', category: 'post', charLimit: 10 }));
  await expect(app.counter).not.toHaveCSS('color', RED);
  await app.body.fill(post);
  await expect(app.counter).toHaveText('12 / 10');
  await expect(app.counter).toHaveCSS('color', RED);
  await app.back();
  await app.row('Report').click();
  expect(await app.memos()).toMatchObject([{ body: post, charLimit: 10 }]);

  await app.field('Character limit').clear();
  await expect(app.counter).toHaveText('12 characters');
  await expect.poll(app.memos).toMatchObject([{ charLimit: null }]);
});

test('each bad value gets a message at its field and is never cut', async ({ app, page }) => {
  await app.edit(aMemo({ category: 'post' }));
  for (const [label, bad, message] of [
    ['Title', 'あ'.repeat(101), 'Title is too long: 101'],
    ['Body', 'a '.repeat(5000) + 'a', 'Body is too long: 10,001'],
    ['Part number', '7'.repeat(65), 'Part number is too long: 65'],
    ['Part number', 'MZW\t438', 'control characters'],
    ...['0', '1.5', 'abc'].map((limit) => ['Character limit', limit, 'whole number from 1 to 10,000']),
  ]) {
    await app.field(label).fill(bad);
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(app.field(label)).toHaveValue(bad);
    await app.field(label).fill('１４０');
    await expect(page.getByRole('alert')).toBeHidden();
  }
  await expect.poll(app.memos).toMatchObject([{ partNumber: '１４０', charLimit: 140 }]);
});

test('the state picker and Delete drive the badge', async ({ app }) => {
  await app.edit(aMemo({ title: 'Spur', state: 'done' }));
  await app.chip('Undecided').click();
  await app.expectBadge(1);
  await app.body.fill('Not yet saved');
  await app.button('Delete memo').click();
  await expect(app.dialog).toContainText('Delete “Spur”?');
  await app.answer('Delete');
  await expect(app.search).toBeVisible();
  await app.expectBadge(0);
  await app.page.waitForTimeout(500);
  expect(await app.memos()).toEqual([]);
});

test('Duplicate opens an undecided copy, and back leads to the list', async ({ app }) => {
  const setup = aMemo({ title: 'Carpet', category: 'setup', state: 'done', body: 'FDR 5.2' });
  await app.edit(setup);
  await app.button('Duplicate').click();
  await expect(app.chip('Undecided')).toBeChecked();
  await expect(app.body).toHaveValue('FDR 5.2');
  await app.title.fill('Asphalt');
  await app.back();
  await app.expectTitles(['Asphalt', 'Carpet']);
  expect(await app.memos()).toContainEqual(setup);
});

test('a double tap on a row opens one editor', async ({ app }) => {
  await app.open([aMemo({ title: 'Spur' })]);
  const { y } = await centreOf(app.row('Spur'));
  await app.fingers.doubleTap({ x: 60, y });
  await app.back();
  await expect(app.search).toBeVisible();
});

test('Enter in the title moves to the body', async ({ app, page }) => {
  await app.startMemo();
  await app.title.press('Enter');
  await page.waitForTimeout(100);
  await expect(app.body).toBeFocused();
  await expect(app.body).toHaveValue('');
});

for (const [path, message] of [
  ['/memo/form?id=nothing', 'This memo is gone'],
  ['/photo/nothing', 'This photo is gone'],
  ['/day/2027-02-30', 'nothing at this address'],
  ['/elsewhere', 'nothing at this address'],
]) {
  test(`${path} says so and leads back`, async ({ app, page }) => {
    await app.open([], path);
    await expect(page.getByText(message)).toBeVisible();
    await app.back();
    await expect(app.search).toBeVisible();
  });
}

test('title, state and the start of the body fit a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open([], '/memo/form');
  await expect(app.title).toBeInViewport({ ratio: 1 });
  await expect(app.chip('Done')).toBeInViewport({ ratio: 0.9 });
  await expect(app.body).toBeInViewport({ ratio: 0.5 });
});
