import {Linking, Share} from 'react-native';
import {deviceSystem} from '../../native/deviceSystem';

const share = jest.spyOn(Share, 'share');

test.each([
  [Share.sharedAction, 'shared'],
  [Share.dismissedAction, 'cancelled'],
])("the share sheet's %s ends as %s", async (action, outcome) => {
  share.mockResolvedValue({action});
  expect(await deviceSystem.shareText('2 × Arroz')).toBe(outcome);
  expect(share).toHaveBeenLastCalledWith({message: '2 × Arroz'});
});

test("rejects when the share sheet can't open, so that the app can say so", async () => {
  share.mockRejectedValue(new Error('No activity'));
  await expect(deviceSystem.shareText('Arroz')).rejects.toThrow('No activity');
});

test("opens the app's page in the settings", async () => {
  await deviceSystem.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
