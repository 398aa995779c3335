import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from 'react-native';
import { DayPicker } from '../../src/device/DayPicker';
import { describeOnPlatform } from '../support/describeOnPlatform';
import { nativeModules } from '../support/nativeModules';
import { flushPromises } from '../support/startStores';

const { RNCDatePicker } = nativeModules;
const onPick = jest.fn();

// Each picked time falls on another day in UTC.
describe.each([
  ['Asia/Tokyo', '2027-01-05T12:00:00+09:00', '2027-01-07T00:30:00+09:00'],
  ['America/Los_Angeles', '2027-01-05T12:00:00-08:00', '2027-01-07T23:30:00-08:00'],
])('in %s', (timeZone, initialTime, pickedTime) => {
  beforeEach(() => {
    globalThis.setTimeZone(timeZone);
    const renderButton = (openDialog) => <Button title="Open" onPress={openDialog} />;
    render(<DayPicker day="2027-01-05" label="Date" onPick={onPick} renderButton={renderButton} />);
  });

  describeOnPlatform('ios', () => {
    test('the native view starts at local noon', () => {
      expect(screen.getByLabelText('Date')).toHaveProp('date', Date.parse(initialTime));
    });

    test('a change reports the local day', () => {
      fireEvent(screen.getByLabelText('Date'), 'change', {
        nativeEvent: { timestamp: Date.parse(pickedTime) },
      });
      expect(onPick).toHaveBeenCalledWith('2027-01-07');
    });
  });

  describeOnPlatform('android', () => {
    async function completeDialog(action) {
      RNCDatePicker.open.mockResolvedValue({ action, timestamp: Date.parse(pickedTime) });
      fireEvent.press(screen.getByRole('button'));
      await flushPromises();
    }

    test('the dialog starts at local noon', async () => {
      await completeDialog('dismissedAction');
      expect(RNCDatePicker.open.mock.lastCall[0].value).toBe(Date.parse(initialTime));
    });

    test('confirming reports the local day', async () => {
      await completeDialog('dateSetAction');
      expect(onPick).toHaveBeenCalledWith('2027-01-07');
    });

    test('dismissing reports nothing', async () => {
      await completeDialog('dismissedAction');
      expect(onPick).not.toHaveBeenCalled();
    });
  });
});
