import { act, fireEvent, screen } from '@testing-library/react-native';
import { pendingActionStore } from '../../../src/stores/pendingActionStore';
import { createTestRuntime } from '../../support/renderWithApp';
import {
  ACCOUNT_USER,
  fillField,
  findRequests,
  flushUpdates,
  pressButton,
  rejectWith,
  renderAccountScreens,
} from './renderAccountScreens';

const LINK_ROUTE = { name: 'SignIn', params: { email: 'minh.anh@quanh.test', code: 'K7MQ2XWD' } };

function createRuntimeWithVerify(handleRequest, user = null) {
  return createTestRuntime({
    user,
    routes: { 'POST /auth/verify': handleRequest, 'POST /auth/email': () => undefined },
  });
}

function holdAction(runtime) {
  const afterSignIn = jest.fn();
  runtime.stores.get(pendingActionStore).setState({ afterSignIn });
  return afterSignIn;
}

async function requestCode(runtime) {
  await renderAccountScreens(runtime, { name: 'SignIn' });
  fillField('E-mail', ' minh.anh@quanh.test ');
  await pressButton('Send me a code');
}

describe('the e-mail step', () => {
  it('shows an error at the field for an address without a domain', async () => {
    await renderAccountScreens(createTestRuntime(), { name: 'SignIn' });

    fillField('E-mail', 'minh.anh@');
    await pressButton('Send me a code');

    expect(screen.getByText("That doesn't look like an e-mail address.")).toBeOnTheScreen();
  });

  it('keeps the address when the mail cannot be sent', async () => {
    await requestCode(
      createTestRuntime({ routes: { 'POST /auth/email': rejectWith(503, 'service_unavailable') } }),
    );

    expect(await screen.findByText(/Quanh is busy right now/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(/minh\.anh@quanh\.test/);
  });

  it('ignores the return key while a mail is being sent', async () => {
    const runtime = createTestRuntime({
      routes: { 'POST /auth/email': () => new Promise(() => undefined) },
    });
    await requestCode(runtime);

    fireEvent(screen.getByLabelText('E-mail'), 'submitEditing');
    await flushUpdates();

    expect(findRequests(runtime, 'POST /auth/email')).toHaveLength(1);
  });

  it('hides the Apple button where Sign in with Apple is unavailable', async () => {
    const runtime = createTestRuntime();
    runtime.services.appleSignIn.isAvailable = async () => false;

    await renderAccountScreens(runtime, { name: 'SignIn' });

    expect(screen.queryByText('Continue with Apple')).toBeNull();
  });
});

describe('the code step', () => {
  it('disables resending right after a code was sent', async () => {
    await requestCode(createRuntimeWithVerify());

    expect(await screen.findByRole('button', { name: /^Send a new code in/ })).toBeDisabled();
  });

  it('sends a second mail after 30 seconds', async () => {
    const runtime = createRuntimeWithVerify();
    await requestCode(runtime);
    await act(() => jest.advanceTimersByTimeAsync(31_000));

    await pressButton('Send a new code');

    expect(findRequests(runtime, 'POST /auth/email')).toHaveLength(2);
  });

  it('offers a new code at once when the code of a link is refused', async () => {
    await renderAccountScreens(
      createRuntimeWithVerify(rejectWith(401, 'code_invalid')),
      LINK_ROUTE,
    );

    expect(await screen.findByText(/That code doesn't work/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });

  it('clears the error when the code is edited', async () => {
    await renderAccountScreens(
      createRuntimeWithVerify(rejectWith(401, 'code_invalid')),
      LINK_ROUTE,
    );
    await screen.findByText(/That code doesn't work/);

    fillField('Code', 'K7MQ');
    await flushUpdates();

    expect(screen.queryByText(/That code doesn't work/)).toBeNull();
  });

  it('ignores a link while a user is signed in', async () => {
    const runtime = createRuntimeWithVerify(undefined, ACCOUNT_USER);

    const { getRouteName } = await renderAccountScreens(runtime, LINK_ROUTE);

    expect(findRequests(runtime, 'POST /auth/verify')).toEqual([]);
    expect(getRouteName()).toBe('Tabs');
  });
});

describe('creating an account', () => {
  it('repeats the code with the display name and the language', async () => {
    const runtime = createRuntimeWithVerify(rejectWith(404, 'account_not_found'));
    await renderAccountScreens(runtime, LINK_ROUTE);

    fillField('Display name', 'Minh Anh');
    await pressButton('Create account');

    expect(findRequests(runtime, 'POST /auth/verify')[1].body).toEqual({
      email: 'minh.anh@quanh.test',
      code: 'K7MQ2XWD',
      signUp: { displayName: 'Minh Anh', locale: 'en' },
    });
  });

  it('shows a refused name at the field', async () => {
    const handleVerify = jest
      .fn(rejectWith(422, 'text_not_allowed'))
      .mockImplementationOnce(rejectWith(404, 'account_not_found'));
    await renderAccountScreens(createRuntimeWithVerify(handleVerify), LINK_ROUTE);

    fillField('Display name', 'Scam Lan');
    await pressButton('Create account');

    expect(await screen.findByRole('alert')).toHaveTextContent(/That name isn't allowed/);
  });

  it('returns to the e-mail step for a user whose account has another address', async () => {
    await renderAccountScreens(
      createRuntimeWithVerify(rejectWith(404, 'account_not_found')),
      LINK_ROUTE,
    );

    await pressButton('I already have an account');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('');
  });

  it('asks a user who has not chosen about Radar', async () => {
    const user = { ...ACCOUNT_USER, hasChosenVisibility: false };

    await renderAccountScreens(
      createRuntimeWithVerify(() => ({ token: 'token-1', user })),
      LINK_ROUTE,
    );

    expect(await screen.findByText('May Radar count you?')).toBeOnTheScreen();
  });
});

describe('the action that a guest started', () => {
  it('runs once after sign-in', async () => {
    const runtime = createRuntimeWithVerify(() => ({ token: 'token-1', user: ACCOUNT_USER }));
    const action = holdAction(runtime);

    await renderAccountScreens(runtime, LINK_ROUTE);

    expect(action).toHaveBeenCalledTimes(1);
  });

  it('is dropped when sign-in is abandoned', async () => {
    const runtime = createTestRuntime();
    const action = holdAction(runtime);
    await renderAccountScreens(runtime, { name: 'SignIn' });

    await pressButton('Browse as a guest');

    expect(action).not.toHaveBeenCalled();
    expect(runtime.stores.get(pendingActionStore).getState().afterSignIn).toBeNull();
  });
});
