import { Linking } from 'react-native';
import { parseDeepLink } from '../deep-links';
import { subscribeToLinks } from '../native-services/links';

const ID = '0b8f6c1e-5a3d-4c7e-9f21-6d4a8b2c3e10';
const MEETING_URL = `sadu://meeting/${ID}`;

it('parses the type and the id', () => {
  expect(parseDeepLink(MEETING_URL)).toEqual({ refType: 'meeting', refId: ID });
});

it.each(['', `sadu://settings/${ID}`, 'sadu://document/../me', `https://example.com/meeting/${ID}`])(
  'ignores "%s"',
  url => {
    expect(parseDeepLink(url)).toBeNull();
  },
);

it.each([
  [MEETING_URL, [MEETING_URL]],
  [null, []],
])('after a launch with %s reports %j', async (launchUrl, expectedUrls) => {
  const urls = [];
  Linking.getInitialURL.mockResolvedValue(launchUrl);

  subscribeToLinks(url => urls.push(url));
  await Linking.getInitialURL();

  expect(urls).toEqual(expectedUrls);
});
