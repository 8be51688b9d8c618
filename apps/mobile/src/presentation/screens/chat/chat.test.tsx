import { fireEvent, screen } from '@testing-library/react-native';
import { coldStart, signInAs, standIn } from '../../../../testing/app';

const press = async label => fireEvent.press(await screen.findByLabelText(label));

test('the chat UI shows stored and sent messages with the phone’s own modules', async () => {
  const { admin, residents } = await standIn('/stand-in/scenario', {});
  await standIn('/steward-assignments', { staffId: admin.userId, building: '1' }, admin.accessToken);
  const { id } = await standIn('/stewards/chat', {}, residents[0].accessToken);
  await standIn(`/chats/${id}/messages`, { text: 'How can I help?' }, admin.accessToken);
  await signInAs(residents[0]);
  coldStart();
  await press('Steward');
  await press('Chat');
  await screen.findByLabelText(/: How can I help\?$/);
  fireEvent.changeText(await screen.findByLabelText('Message'), 'The tap drips');
  await press('Send');
  await screen.findByLabelText('You: The tap drips');
  expect(screen.getByLabelText('Message').props.value).toBe('');
});
