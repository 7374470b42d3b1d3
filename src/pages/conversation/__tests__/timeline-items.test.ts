import { buildMessage } from '@test/factories/chat';
import { buildTimelineItems } from '../timeline/timeline-items';

function listItemTypes(messages, firstUnreadSequence) {
  const getCalendarDay = time => time.slice(0, 10);
  return buildTimelineItems({
    messages,
    outboxItems: [],
    userId: 'sara',
    firstUnreadSequence,
    getCalendarDay,
  }).map(item => item.type);
}

it('starts each day with a marker', () => {
  const messages = [
    buildMessage(1, { sentAt: '2027-01-01T09:00:00Z' }),
    buildMessage(2, { sentAt: '2027-01-02T09:00:00Z' }),
  ];

  expect(listItemTypes(messages)).toEqual(['day', 'message', 'day', 'message']);
});

it('starts with a message while older ones can load', () => {
  expect(listItemTypes([buildMessage(51)])).toEqual(['message']);
});

it("puts the unread marker after the user's own messages", () => {
  const messages = [buildMessage(51, { senderId: 'sara' }), buildMessage(52)];

  expect(listItemTypes(messages, 51)).toEqual(['message', 'unread', 'message']);
});

it('has no unread marker while the first unread message is not loaded', () => {
  expect(listItemTypes([buildMessage(51), buildMessage(52)], 10)).toEqual(['message', 'message']);
});
