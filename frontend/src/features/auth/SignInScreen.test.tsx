import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp, renderSignedInApp } from '@/testing/renderApp';
import { startTestBackend, type TestBackend } from '@/testing/testBackend';
import { createTestScope } from '@/testing/testScope';
import { createTestServices } from '@/testing/testServices';

let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stopBackend());

async function requestCode(email: string) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await pressControl('Send me a code');
}

describe('signing in', () => {
  it('opens the Direction Picker for a new account', async () => {
    renderApp(createTestServices(backend.services));
    await requestCode(' New@Example.com ');
    const codeField = await screen.findByLabelText('Sign-in code');
    fireEvent.changeText(codeField, await backend.readSignInCode('new@example.com'));
    expect(await screen.findByRole('heading', { name: 'Directions' })).toBeOnTheScreen();
  });

  it('shows an inline error for a wrong code', async () => {
    renderApp(createTestServices(backend.services));
    await requestCode('wrong@example.com');
    const codeField = await screen.findByLabelText('Sign-in code');
    const code = await backend.readSignInCode('wrong@example.com');
    fireEvent.changeText(codeField, code === '000000' ? '111111' : '000000');
    expect(await screen.findByRole('alert')).toHaveTextContent(/That code is wrong/);
  });

  it('rejects a malformed email address', async () => {
    renderApp(createTestServices());
    await requestCode('learner@');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
  });

  it('shows "Needs connection" when the server is unreachable', async () => {
    renderApp(createTestServices());
    await requestCode('learner@example.com');
    expect(await screen.findByRole('alert')).toHaveTextContent('Needs connection');
  });
});

describe('a stored session', () => {
  it('opens Home when the server is unreachable', async () => {
    await renderSignedInApp(await createTestScope());
    expect(await screen.findByRole('heading', { name: 'Materials' })).toBeOnTheScreen();
  });

  it('asks for a new code on Home when the server refuses the token', async () => {
    await renderSignedInApp(await createTestScope(), { services: backend.services });
    expect(await screen.findByText('Online features need a new code.')).toBeOnTheScreen();
  });
});
