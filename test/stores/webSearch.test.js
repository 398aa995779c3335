import { getToastLines, startWithMemos } from '../support/startStores';

test('a search opens the engine chosen in the settings', async () => {
  const { phone, stores } = await startWithMemos([]);
  await stores.settings.change({ searchEngine: 'duckduckgo' });
  await stores.outbound.searchWeb('#3775');
  expect(phone.openedUrls).toEqual(['https://duckduckgo.com/?q=%233775']);
});

test.each([
  ['the phone is offline', { isOnline: false }],
  ['the browser fails to open', { canOpenBrowser: false }],
])('the part number is copied instead when %s', async (_, phoneOverrides) => {
  const { phone, stores } = await startWithMemos([], phoneOverrides);
  await stores.outbound.searchWeb('MZW-438');
  expect(phone.clipboardText).toBe('MZW-438');
  expect(getToastLines(stores)).toEqual(['No connection — part number copied instead']);
});
