import { Linking, Platform, Share } from 'react-native';
import { nativeExternalApps } from './nativeExternalApps';

const DESTINATION = { name: 'A & B Stores (Main)', lat: 13.05, lng: 80.25 };

const openUrl = jest.spyOn(Linking, 'openURL');

it.each([
  ['ios', 'https://maps.apple.com/?daddr=13.05,80.25'],
  ['android', 'geo:13.05,80.25?q=13.05,80.25(A%20%26%20B%20Stores%20Main)'],
] as const)('opens the maps app on %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await nativeExternalApps.openDirections(DESTINATION);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

it('opens a web link when no app accepts the maps link', async () => {
  openUrl.mockRejectedValueOnce(
    new Error('No Activity found to handle Intent'),
  );

  await nativeExternalApps.openDirections(DESTINATION);

  expect(openUrl).toHaveBeenLastCalledWith(
    'https://www.google.com/maps/dir/?api=1&destination=13.05,80.25',
  );
});

it('opens the location services switch on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const sendIntent = jest.spyOn(Linking, 'sendIntent');

  await nativeExternalApps.openLocationSettings();

  expect(sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});

it('passes text to the share sheet', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });

  await nativeExternalApps.shareText('5 visits done');

  expect(share).toHaveBeenCalledWith({ message: '5 visits done' });
});
