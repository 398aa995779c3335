const { test, expect, centreOf } = require('./support');
const { anImage } = require('./support/images');

const MONTH = new Date().toLocaleDateString('sv').slice(0, 7);
const cell = (app, date) => app.id(`day-${MONTH}-${date}`);
const countOn = (app, date) => cell(app, date).getByTestId('photo-count');

async function importOnFifth(app, count) {
  await app.open([], '/calendar');
  await cell(app, '05').click();
  await app.addPhotos(Array(count).fill(await anImage(app.page, { width: 1200, height: 900 })));
  await expect(app.tiles).toHaveCount(count);
}

const viewOf = (app) => () =>
  app.id('photo-page').evaluate((page) => {
    const { a, e, f } = new DOMMatrix(getComputedStyle(page).transform);
    return { scale: a, x: Math.round(e) + 0, y: Math.round(f) + 0 };
  });

test('an undated import marks the open day, and a new date moves the marker', async ({ app, page }) => {
  await importOnFifth(app, 1);
  await app.back();
  await expect(countOn(app, '05')).toHaveText('1');
  await page.reload();
  await expect(cell(app, '05').locator('img')).toHaveJSProperty('naturalWidth', 1200);

  await cell(app, '05').click();
  await app.tiles.click();
  await page.getByLabel('Date').fill(`${MONTH}-07`);
  await expect(app.toast).toContainText('Moved to');
  await app.back();
  await expect(page.getByText('No photos on this day')).toBeVisible();
  await app.back();
  await expect(countOn(app, '07')).toHaveText('1');
  await expect(countOn(app, '05')).toBeHidden();
});

test('the arrows change month and Today comes back', async ({ app }) => {
  await app.open([], '/calendar');
  await app.button('Next month').click();
  await expect(cell(app, '05')).toBeHidden();
  await app.button('Previous month').click();
  await expect(cell(app, '05')).toBeVisible();
  await app.button('Previous month').click();
  await app.button('Today').click();
  await expect(cell(app, '05')).toBeVisible();
});

test('a pinch zooms up to 5×, a drag then stays in the picture, and Share shares it', async ({ app }) => {
  await importOnFifth(app, 2);
  await app.tiles.first().click();
  const centre = await centreOf(app.id('photo-page'));
  await app.fingers.pinch(centre, 24, 370);
  await expect.poll(viewOf(app)).toMatchObject({ scale: 5 });
  for (let drag = 0; drag < 4; drag += 1) await app.fingers.drag({ x: 360, y: centre.y }, { dx: -330 });
  await expect.poll(viewOf(app)).toMatchObject({ scale: 5, x: -780 });
  await expect(app.text('1 of 2')).toBeVisible();
  await app.fingers.pinch(centre, 370, 24);
  await expect.poll(viewOf(app)).toEqual({ scale: 1, x: 0, y: 0 });

  await app.button('Share').click();
  await expect.poll(app.activity).toEqual(['Shared 1 photo']);
});

test('a double tap toggles between 1× and 2.5×', async ({ app }) => {
  await importOnFifth(app, 1);
  await app.tiles.click();
  const centre = await centreOf(app.id('photo-page'));
  for (const scale of [2.5, 1]) {
    await app.fingers.doubleTap(centre);
    await expect.poll(viewOf(app)).toMatchObject({ scale });
  }
});

test('captions and tags stay with the photo that they were typed for', async ({ app, page }) => {
  await importOnFifth(app, 2);
  await app.tiles.first().click();
  const { y } = await centreOf(app.id('photo-page'));
  await app.field('Caption').fill('Heat one');
  await app.fingers.drag({ x: 330, y }, { dx: -250 }, 4);
  await expect(app.text('2 of 2')).toBeVisible();
  await expect(app.field('Caption')).toHaveValue('');
  await app.chip('Lap time').click();
  await app.field('Caption').fill('Heat two');
  await page.reload();
  await expect(app.field('Caption')).toHaveValue('Heat two');
  const photos = (await app.photos()).sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  expect(photos).toMatchObject([
    { caption: 'Heat one', tag: 'other' },
    { caption: 'Heat two', tag: 'lapTime' },
  ]);
});

test('a caption of 501 characters gets a message and is kept as a draft', async ({ app, page }) => {
  await importOnFifth(app, 1);
  await app.tiles.click();
  await app.field('Caption').fill('あ'.repeat(501));
  await app.back();
  await app.tiles.click();
  await expect(app.field('Caption')).toHaveValue('あ'.repeat(501));
  await expect(page.getByRole('alert')).toContainText('Caption is too long: 501');
});

test('a tile leaves its pressed state after a long press', async ({ app }) => {
  await importOnFifth(app, 1);
  await app.fingers.longPress(await centreOf(app.tiles.first()));
  await expect(app.tiles.first()).toHaveCSS('opacity', '1');
});

test('selected photos are shared or deleted, and storage used goes down', async ({ app }) => {
  await importOnFifth(app, 2);
  const kilobytesUsed = async () => {
    await app.open([], '/settings');
    return parseFloat(await app.id('storage-used').innerText());
  };
  const before = await kilobytesUsed();

  await app.open([], '/calendar');
  await cell(app, '05').click();
  await app.fingers.longPress(await centreOf(app.tiles.first()));
  await app.tiles.last().tap();
  await app.button('Share').click();
  await expect.poll(app.activity).toEqual(['Shared 2 photos']);
  await app.tiles.last().tap();
  await expect(app.text('1 selected')).toBeVisible();
  await app.button('Delete').click();
  await app.answer('Delete');
  await expect(app.tiles).toHaveCount(1);
  await app.back();
  await expect(countOn(app, '05')).toHaveText('1');
  expect(await kilobytesUsed()).toBeLessThan(before);
});

test('deleting in the viewer shows the next photo, and after the last one the day', async ({ app, page }) => {
  await importOnFifth(app, 2);
  await app.tiles.first().click();
  for (const then of ['1 of 1', 'No photos on this day']) {
    await app.field('Caption').fill('Blurred');
    await app.button('Delete photo').click();
    await app.answer('Delete');
    await expect(page.getByText(then)).toBeVisible();
  }
  expect(await app.photos()).toEqual([]);
});

test('a missing file keeps its marker and offers to delete', async ({ app, baseURL }) => {
  await importOnFifth(app, 1);
  await app.fingers.session.send('Storage.clearDataForOrigin', {
    origin: baseURL,
    storageTypes: 'indexeddb',
  });
  await app.open([], '/calendar');
  await expect(countOn(app, '05')).toHaveText('1');
  await cell(app, '05').click();
  await app.text('File missing — delete?').click();
  await app.answer('Delete');
  await expect.poll(app.photos).toEqual([]);
});
