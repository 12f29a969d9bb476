import { getTimeZone } from 'react-native-localize';
import { createClock } from './clock';

test.each([
  ['Asia/Seoul', '2026-09-01T15:30:45.500Z', 540],
  ['Asia/Ulaanbaatar', '2026-09-01T15:30:45.500Z', 480],
  ['Asia/Ulaanbaatar', '2026-12-31T16:00:00Z', 480],
  ['Asia/Hovd', '2026-09-01T06:00:00Z', 420],
  ['America/St_Johns', '2026-09-01T01:00:00Z', -150],
  ['Custom/Unknown', '2026-09-01T06:00:00Z', 540],
])(
  'after a launch in Seoul, the UTC offset in %s at %s is %i minutes',
  (timeZone, time, expectedOffset) => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-540);
    jest.mocked(getTimeZone).mockReturnValue(timeZone).mockReturnValueOnce('Asia/Seoul');
    expect(createClock().getUtcOffsetMinutes(Date.parse(time))).toBe(expectedOffset);
  },
);
