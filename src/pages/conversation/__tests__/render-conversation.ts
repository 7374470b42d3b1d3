import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@test/render';
import { chatModule } from '@/entities/chat';
import { ConversationScreen } from '../ConversationScreen';

/** Opens the conversation "team", and lays its list out so that all of it fits. */
export async function renderConversation(services, options = {}) {
  const rendered = await renderScreen(ConversationScreen, {
    services,
    modules: [chatModule],
    params: { conversationId: 'team' },
    ...options,
  });
  await screen.findByTestId('composer');
  const timeline = screen.queryByTestId('timeline');
  if (timeline) {
    fireEvent(screen.getByTestId('timeline-frame'), 'layout', { nativeEvent: { layout: { height: 900 } } });
    fireEvent(timeline, 'contentSizeChange', 400, 900);
  }
  return rendered;
}
