import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSession, buildUser } from '../../../test/builders/account';
import { createPhone, type Phone } from '../../../test/createPhone';
import { renderWithContainer } from '../../../test/renderWithContainer';
import { buildErrorReply } from '../../../test/servers/createHttpServer';
import { Button } from '../../components/Button';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import type { RootParamList } from '../../navigation/types';
import { SignInScreen } from './SignInScreen';

const Stack = createNativeStackNavigator<RootParamList>();
const newUser = buildUser({ displayName: undefined, acceptsRules: false });

function HeartButton({ action }: { action: () => void }) {
  const requireSignIn = useRequireSignIn();
  return <Button label="Heart" onPress={() => requireSignIn(action)} />;
}

/** Returns the action that has asked for sign-in. */
async function pressHeart(phone: Phone): Promise<jest.Mock> {
  const action = jest.fn();
  phone.server.on('POST /auth/request-code', () => undefined);
  renderWithContainer(
    <Stack.Navigator>
      <Stack.Screen name="Tabs">{() => <HeartButton action={action} />}</Stack.Screen>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>,
    await phone.launch(),
  );
  await waitFor(() => expect(phone.server.getRequests('GET /municipality')).not.toEqual([]));
  pressButton('Heart');
  return action;
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

function submitEmail(email = 'anna@example.org'): void {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  pressButton('Send me a code');
}

async function enterCode(code = '123456'): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

afterEach(() => jest.useRealTimers());

it('runs the action at once for a signed-in resident', async () => {
  const phone = createPhone();
  phone.storeSession();

  const action = await pressHeart(phone);

  expect(action).toHaveBeenCalledTimes(1);
});

it('runs the action after sign-in', async () => {
  const phone = createPhone();
  phone.server.on('POST /auth/verify', buildSession());
  const action = await pressHeart(phone);

  submitEmail();
  await enterCode();

  await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
});

it('drops the action when the resident leaves sign-in', async () => {
  const action = await pressHeart(createPhone());

  pressButton('Back');

  await screen.findByRole('button', { name: 'Heart' });
  expect(action).not.toHaveBeenCalled();
});

it('requests no code for a malformed address', async () => {
  const phone = createPhone();
  await pressHeart(phone);

  submitEmail('anna@example');

  await screen.findByText(/Enter an e-mail address/);
  expect(phone.server.getRequests('POST /auth/request-code')).toEqual([]);
});

it('verifies the digits of a pasted code', async () => {
  const phone = createPhone();
  phone.server.on('POST /auth/verify', buildSession());
  await pressHeart(phone);
  submitEmail(' anna@example.org ');

  await enterCode('Code: 481 516');

  await screen.findByRole('button', { name: 'Heart' });
  const actual = phone.server.getRequests('POST /auth/verify').map(request => request.body);
  expect(actual).toEqual([{ email: 'anna@example.org', code: '481516' }]);
});

it('clears a refused code', async () => {
  const phone = createPhone();
  phone.server.on('POST /auth/verify', buildErrorReply(422, 'invalid_code', 'Wrong code.'));
  await pressHeart(phone);
  submitEmail();

  await enterCode();

  await screen.findByText('Wrong code.');
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('keeps a code that could not be sent', async () => {
  const phone = createPhone();
  await pressHeart(phone);
  submitEmail();
  await screen.findByLabelText('6-digit code');
  phone.server.setReachable(false);

  await enterCode('123456');

  await screen.findByText(/No connection/);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
});

it('returns from the code to the address that was entered', async () => {
  await pressHeart(createPhone());
  submitEmail('anna@example.org');
  await screen.findByLabelText('6-digit code');

  pressButton('Back');

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('anna@example.org');
});

it('sends a new code once the timer has run out', async () => {
  jest.useFakeTimers();
  const phone = createPhone();
  await pressHeart(phone);
  submitEmail();
  await screen.findByText('Send a new code in 0:45');
  phone.setTime('2027-01-11T08:01:00Z');
  act(() => jest.advanceTimersByTime(1000));

  pressButton('Send a new code');

  await screen.findByText(/A new code is on its way/);
  expect(phone.server.getRequests('POST /auth/request-code')).toHaveLength(2);
});

it('runs the action once a new account has a name and has accepted the rules', async () => {
  const phone = createPhone();
  phone.server.on('POST /auth/verify', buildSession({ user: newUser }));
  phone.server.on('PATCH /me', ({ body }) => ({ ...newUser, ...(body as object) }));
  const action = await pressHeart(phone);
  submitEmail();
  await enterCode();

  fireEvent.changeText(await screen.findByLabelText('Display name'), 'Anna K.');
  fireEvent.press(screen.getByRole('checkbox', { name: 'I accept the board rules' }));
  pressButton('Continue');

  await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
});

it('does not continue without consent to the rules', async () => {
  const phone = createPhone();
  phone.storeSession(newUser);
  await pressHeart(phone);

  fireEvent.changeText(screen.getByLabelText('Display name'), 'Anna K.');
  pressButton('Continue');

  await screen.findByText('Please accept the board rules to continue.');
  expect(phone.server.getRequests('PATCH /me')).toEqual([]);
});
