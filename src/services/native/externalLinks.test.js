import { Linking, Platform } from 'react-native';
import { externalLinks } from './externalLinks';

beforeEach(() => Linking.openURL.mockReset());

test('opens an https URL', async () => {
  await externalLinks.openUrl('https://example.org/register');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/register');
});

test.each(['http://example.org', 'tel:0100000000', 'rebond://https://', undefined])(
  'refuses %s',
  async (url) => {
    await expect(externalLinks.openUrl(url)).rejects.toMatchObject({ reason: 'linkUnavailable' });
    expect(Linking.openURL).not.toHaveBeenCalled();
  },
);

test.each([
  ['ios', 'https://maps.apple.com/?daddr=45.7,4.8'],
  ['android', 'https://www.google.com/maps/dir/?api=1&destination=45.7,4.8'],
])('opens directions in the maps app of %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await externalLinks.openDirections({ lat: 45.7, lng: 4.8 });
  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});
