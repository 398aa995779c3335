import { screen } from '@testing-library/react-native';
import { formatBytes } from '../../src/utils/bytes';
import { aMemo } from '../support/records';
import { pressButton, pressElement, renderWithMemos } from '../support/renderApp';

// Only the settings screen calls formatBytes, so a throw from it is a rendering error in that screen.
jest.mock('../../src/utils/bytes');

const memo = aMemo({ title: 'Spur' });

describe('a failed read', () => {
  test('shows an error instead of an empty list', async () => {
    await renderWithMemos([memo], { isReadFailing: true });
    expect(screen.getByText(/could not read its storage/)).toBeVisible();
    expect(screen.queryByText(/No memos yet/)).toBeNull();
  });

  test('is recovered by Retry', async () => {
    const phone = await renderWithMemos([memo], { isReadFailing: true });
    phone.isReadFailing = false;
    await pressButton('Retry');
    expect(screen.getByText('Spur')).toBeOnTheScreen();
  });
});

test('a denied notification permission links to system settings', async () => {
  const phone = await renderWithMemos([memo], { grantsNotifications: false });
  await pressButton('Settings');
  await pressElement(screen.getByRole('link', { name: 'Allow notifications in system settings' }));
  expect(phone.openedUrls).toEqual(['app-settings:']);
});

test('a failed settings write reverts the switch', async () => {
  const phone = await renderWithMemos([memo]);
  await pressButton('Settings');
  phone.isStorageFull = true;
  await pressElement(screen.getByRole('switch'));
  expect(screen.getByRole('switch')).toBeChecked();
});

describe('a rendering error', () => {
  let consoleError;

  beforeEach(async () => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    formatBytes.mockImplementation(() => {
      throw new Error('Injected rendering error');
    });
    await renderWithMemos([memo]);
    await pressButton('Settings');
  });

  afterEach(() => {
    consoleError.mockRestore();
    formatBytes.mockReset();
  });

  test('shows the error screen', () => {
    expect(screen.getByText(/Something went wrong on this screen/)).toBeVisible();
  });

  test('offers navigation back to the list', async () => {
    await pressButton('Back to memos');
    expect(screen.getByText('Spur')).toBeOnTheScreen();
  });
});
