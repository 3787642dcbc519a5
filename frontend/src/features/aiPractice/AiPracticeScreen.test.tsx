import { once } from 'node:events';
import { type IncomingMessage, request } from 'node:http';
import { Readable } from 'node:stream';
import { text as readText } from 'node:stream/consumers';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Fetch, FetchResponse } from '@/api/apiClient';
import { createThreadRepository } from '@/features/aiThreads/threadRepository';
import { clearSession } from '@/features/auth/sessionStore';
import { saveItems } from '@/features/bank/testing/spans';
import { pressControl, renderSignedInApp } from '@/testing/renderApp';
import { startTestBackend, type TestBackend } from '@/testing/testBackend';
import { addTestDirection, createTestScope, type TestScope } from '@/testing/testScope';

let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stopBackend());

/** Under jest-expo's globals, undici can stall before the first chunk of a body that arrives in parts. */
const fetchWithStreaming: Fetch = async (url, { body, ...options }) => {
  if (!url.endsWith('/ai/stream')) return backend.services.fetch(url, { body, ...options });
  const [response] = (await once(request(url, options).end(body), 'response')) as [IncomingMessage];
  const { statusCode: status = 0 } = response;
  return {
    ok: status === 200,
    status,
    get body() {
      return Readable.toWeb(response) as FetchResponse['body'];
    },
    text: () => readText(response),
  };
};

async function savePhrase(scope: TestScope) {
  const span = { sentence: 'It was called off.', segmentId: null, ranges: [{ start: 7, end: 17 }] };
  await saveItems(scope, [span]);
  return scope;
}

async function openAiTab(scope: TestScope, fetch = fetchWithStreaming) {
  const session = await backend.createSession();
  const services = await renderSignedInApp(
    { ...scope, accountId: session.account.id },
    { session, services: { ...backend.services, fetch } },
  );
  fireEvent.press(await screen.findByLabelText('AI'));
  return services;
}

async function sendMessage(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Reply in English'), text);
  await pressControl('Send');
}

/** Sends a message whose reply never comes, and returns the request's abort signal. */
async function startPendingReply(scope: TestScope) {
  let streamSignal: AbortSignal | undefined;
  const fetch: Fetch = (url, init) => {
    if (!url.endsWith('/ai/stream')) return backend.services.fetch(url, init);
    streamSignal = init.signal;
    return new Promise((_resolve, reject) => init.signal.addEventListener('abort', reject));
  };
  const services = await openAiTab(scope, fetch);
  await sendMessage('Hello');
  await waitFor(() => expect(streamSignal).toBeDefined());
  return { services, streamSignal };
}

describe('AI Practice', () => {
  it('guides a learner whose bank is empty', async () => {
    await openAiTab(await createTestScope());
    expect(await screen.findByText('Save a few words first')).toBeOnTheScreen();
  });

  it('needs a connection when the server does not answer', async () => {
    await openAiTab(await createTestScope(), () =>
      Promise.reject(new TypeError('Network request failed')),
    );
    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  it('answers a message and counts the request', async () => {
    await openAiTab(await savePhrase(await createTestScope()));
    await sendMessage('My flight was called off.');
    expect(await screen.findByText('19 of 20 requests left today')).toBeOnTheScreen();
  });

  it('shows the learner’s own Markdown as plain text', async () => {
    await openAiTab(await savePhrase(await createTestScope()));
    await sendMessage('It was **called off**');
    await screen.findByText('19 of 20 requests left today');
    expect(screen.getByText('It was **called off**')).toBeOnTheScreen();
  });

  it('ends a stream when the direction changes, and leaves it retryable', async () => {
    const otherScope = await createTestScope({ baseLang: 'en', targetLang: 'ja' });
    const scope = await savePhrase(
      await addTestDirection(otherScope, { baseLang: 'ko', targetLang: 'en' }),
    );
    const { streamSignal } = await startPendingReply(scope);
    await pressControl(/^Switch direction/);
    await pressControl(/^English → 日本語/, 'radio');
    await waitFor(() => expect(streamSignal?.aborted).toBe(true));
    const thread = await createThreadRepository(scope).findThread({ mode: 'conversation' });
    expect(thread?.messages.at(-1)?.status).toBe('interrupted');
  });

  it('ends a stream when the learner signs out', async () => {
    const { services, streamSignal } = await startPendingReply(
      await savePhrase(await createTestScope()),
    );
    await act(() => clearSession(services.secureStore));
    expect(streamSignal?.aborted).toBe(true);
  });
});
