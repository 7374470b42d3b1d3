import { fireEvent, screen } from '@testing-library/react-native';
import { buildAttachment } from '@test/factories/attachments';
import { buildMessage } from '@test/factories/chat';
import { createFakeServices } from '@test/fakes';
import { renderScreen } from '@test/render';
import { SharedMediaScreen } from '..';

it('lists files apart from photos', async () => {
  const services = createFakeServices();
  const fileMessage = buildMessage(1, { kind: 'file', attachment: buildAttachment('contract') });
  services.api.on('GET /conversations/team/shared', ({ query }) => ({
    items: query.category === 'files' ? [fileMessage] : [],
    nextCursor: null,
  }));
  await renderScreen(SharedMediaScreen, { services, params: { conversationId: 'team' } });
  await screen.findByText('No photos yet');

  fireEvent.press(screen.getByRole('tab', { name: 'Files' }));

  expect(await screen.findByText('contract.pdf')).toBeOnTheScreen();
});
