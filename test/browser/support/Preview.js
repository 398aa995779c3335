const { expect } = require('@playwright/test');

const BAR_COLORS = { red: 'rgb(217, 45, 32)', amber: 'rgb(245, 166, 35)', green: 'rgb(85, 122, 101)' };

/** The built preview, as a user and `window.preview` see it. */
class Preview {
  constructor(page, fingers) {
    this.page = page;
    this.fingers = fingers;
    this.dialog = page.getByRole('dialog');
    this.toast = this.id('toast');
    this.title = this.id('memo-title');
    this.body = this.id('memo-body');
    this.partNumber = this.id('memo-part-number');
    this.counter = this.id('memo-counter');
    this.search = this.id('memo-search');
    this.tiles = this.id('photo-tile');
  }

  id = (testId) => this.page.getByTestId(testId).filter({ visible: true });
  text = (text) => this.page.getByText(text, { exact: true }).filter({ visible: true });
  button = (name) => this.page.getByRole('button', { name, exact: true });
  field = (name) => this.page.getByRole('textbox', { name, exact: true });
  chip = (name) => this.page.getByRole('radio', { name });
  tab = (name) => this.page.getByRole('tab', { name });
  row = (title) => this.id('memo-row').filter({ has: this.page.getByText(title, { exact: true }) });

  back = () => this.id('back').click();
  answer = (name) => this.dialog.getByRole('button', { name }).click();
  set = (switches) => this.page.evaluate((values) => window.preview.set(values), switches);
  stored = () => this.page.evaluate(() => window.preview.stored());
  memos = async () => (await this.stored()).memos;
  photos = async () => (await this.stored()).photos;
  activity = () => this.page.evaluate(() => window.preview.activity);
  clipboard = () => this.page.evaluate(() => navigator.clipboard.readText());

  expectBadge = (count) => expect.poll(() => this.page.evaluate(() => window.preview.badge)).toBe(count);
  expectBar = (title, color) =>
    expect(this.row(title).getByTestId('state-bar')).toHaveCSS('background-color', BAR_COLORS[color]);
  expectTitles = (titles) => expect.poll(this.titles, { timeout: 8000 }).toEqual(titles);

  /** From top to bottom. Rows are recycled, so their order in the document says nothing. */
  titles = () =>
    this.id('memo-row').evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.innerText.split('\n')[0]),
    );

  async open(memos = [], path = '/') {
    if (memos.length > 0) {
      await this.page.goto('/');
      await this.page.evaluate((records) => window.preview.seed({ memos: records }), memos);
    }
    await this.page.goto(path);
    await this.page.getByRole('heading').first().waitFor();
  }

  edit(memo) {
    return this.open([memo], `/memo/form?id=${memo.id}`);
  }

  async startMemo() {
    await this.open();
    await this.id('memo-add').click();
  }

  async pointOn(title, x = 80) {
    const { y, height } = await this.row(title).boundingBox();
    return { x, y: y + height / 2 };
  }

  async swipeRight(title) {
    await this.fingers.drag(await this.pointOn(title), { dx: 180 });
  }

  async swipeLeft(title) {
    await this.fingers.drag(await this.pointOn(title, 280), { dx: -180 });
  }

  setVisibility(state) {
    return this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }

  async addPhotos(files, source = 'Import') {
    await this.id('photo-add').click();
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.answer(source)]);
    await chooser.setFiles(files);
  }
}

module.exports = { Preview };
