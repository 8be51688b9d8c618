import { phrase } from '@smart-community/core/phrase';
import { AppState } from 'react-native';
import notifee from 'react-native-notify-kit';
import { LiveEmitter } from './live-emitter';
import { createLocalPush } from './push-service';

const message = {
  id: 'first',
  topic: 'membership',
  title: phrase('Approved', '已通过'),
  body: phrase('Welcome', '欢迎'),
};

test('socket events become notifications on the device until unregistered, unless muted', async () => {
  AppState.currentState = 'background';
  const socket = new LiveEmitter();
  const push = createLocalPush(socket, { language: () => 'zh', wants: ({ topic }) => topic !== 'office' });
  const heard = [];
  push.onMessage(({ id }) => heard.push(id));
  await push.register();
  await push.register();
  socket.emit('inbox:new', message);
  socket.emit('inbox:new', { ...message, id: 'muted', topic: 'office' });
  await push.unregister();
  socket.emit('inbox:new', { ...message, id: 'late' });
  await new Promise(resolve => setTimeout(resolve, 0));
  expect(heard).toEqual(['first']);
  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [{ id: 'first', title: '已通过', body: '欢迎' }],
  ]);
});

test.each(['ticket:update', 'call:ring', 'call:end', 'alert:new', 'chat:message'])(
  'the emitter stand-in carries %s',
  name => {
    const socket = new LiveEmitter();
    const listener = jest.fn();
    const stop = socket.listen(name, listener);
    socket.emit(name, { id: 'heard' });
    stop();
    socket.emit(name, { id: 'unheard' });
    expect(listener.mock.calls).toEqual([[{ id: 'heard' }]]);
  },
);
