import Clipboard from '@react-native-clipboard/clipboard';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { coldStart, signInAs, standIn } from '../../../../testing/app';

test('field case 16: it dials without asking canOpenURL, and offers a copy when dialling fails', async () => {
  const canOpen = jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(false);
  const open = jest
    .spyOn(Linking, 'openURL')
    .mockResolvedValueOnce(undefined)
    .mockRejectedValue(new Error('No dialler'));
  const { admin, residents } = await standIn('/stand-in/scenario', {});
  const gatehouse = { label: 'Gatehouse', number: '010-55550102转8', category: 'security' };
  await standIn('/service-phones', gatehouse, admin.accessToken);
  await signInAs(residents[0]);
  coldStart();

  fireEvent.press(await screen.findByLabelText('Guard'));
  expect(open).toHaveBeenCalledWith('tel:+861055550102,8');
  expect(canOpen).not.toHaveBeenCalled();

  fireEvent.press(screen.getByLabelText('Guard'));
  fireEvent.press(await screen.findByLabelText('Copy the number'));
  await screen.findByText('Number copied');
  expect(Clipboard.setString).toHaveBeenCalledWith('010-5555 0102,8');
});
