import { ServiceUnavailableException } from '@nestjs/common';
import { once } from 'node:events';

import { LanguageModelService } from './languageModel.service';

import { buildRequest } from '~test/report/reportFixtures';
import { echoDraft, type ModelCall } from '~test/server/MockLanguageModel';
import { useTestBackend, type TestBackend } from '~test/server/useTestBackend';

const startBackend = useTestBackend();

const REQUEST = buildRequest();

function completePrompt({ app }: TestBackend, signal = new AbortController().signal) {
  const prompt = { systemMessage: 'Reword.', userMessage: '{}', replySchema: {} };
  return app.get(LanguageModelService).completePrompt(prompt, signal);
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('request to the model', () => {
  it('asks for one JSON reply with exactly the keys of the draft', async () => {
    const { postReport, model } = await startBackend();

    await postReport(REQUEST);

    expect(model.calls[0].request.body).toMatchObject({
      model: 'test-model',
      stream: false,
      max_tokens: expect.any(Number),
      messages: [{ role: 'system' }, { role: 'user' }],
      response_format: {
        type: 'json_schema',
        json_schema: {
          schema: { required: ['working1', 'fixStep1', 'drill'], additionalProperties: false },
        },
      },
    });
  });

  it.each([
    ['test-key', 'Bearer test-key'],
    ['', undefined],
  ])('with the API key %p has the Authorization header %p', async (apiKey, expectedHeader) => {
    const { postReport, model } = await startBackend({ LANGUAGE_MODEL_API_KEY: apiKey });

    await postReport(REQUEST);

    expect(model.calls[0].request.headers.authorization).toBe(expectedHeader);
  });
});

describe('model failure', () => {
  it.each([
    ['llama.cpp loading', 503, { code: 503, message: 'Loading model', type: 'unavailable_error' }],
    ['llama.cpp key', 401, { code: 401, message: 'Invalid API Key', type: 'authentication_error' }],
    ['Ollama unknown model', 404, { message: 'model not found', type: 'not_found_error' }],
    ['Ollama full queue', 503, { message: 'server busy, please try again.', type: 'api_error' }],
  ])('gives 503 and no detail for the error "%s"', async (_description, status, error) => {
    const { postReport, model } = await startBackend();
    model.handleCall = ({ response }) => response.status(status).json({ error });

    expect((await postReport(REQUEST)).body).toMatchObject({
      statusCode: 503,
      message: 'The language model is unavailable',
    });
  });

  it.each<[string, (call: ModelCall) => void]>([
    ['resets the connection', ({ request }) => request.socket.destroy()],
    ['answers with HTML', ({ response }) => response.send('<html>Bad gateway</html>')],
    ['cuts off the HTTP body', ({ response }) => response.type('json').send('{"choices":[{"me')],
    [
      'sends an oversized reply',
      (call) => echoDraft({ ...call, draftTexts: { a: 'a'.repeat(1e6) } }),
    ],
  ])('gives 503 when the model %s', async (_description, handleCall) => {
    const { postReport, model } = await startBackend();
    model.handleCall = handleCall;

    expect((await postReport(REQUEST)).status).toBe(503);
  });

  it('gives 503 when the model is down', async () => {
    const { postReport, model } = await startBackend();
    await model.close();

    expect((await postReport(REQUEST)).status).toBe(503);
  });

  it('gives 503 when the model does not answer in time', async () => {
    const { postReport, model } = await startBackend({ LANGUAGE_MODEL_TIMEOUT_MS: '200' });
    model.holdCalls();

    expect((await postReport(REQUEST)).status).toBe(503);
  });

  it('gives 503 when the model sends bytes without end', async () => {
    const { postReport, model } = await startBackend({ LANGUAGE_MODEL_TIMEOUT_MS: '200' });
    model.handleCall = ({ response }) => {
      const timer = setInterval(() => response.write(' '), 20);
      response.once('close', () => clearInterval(timer));
    };

    expect((await postReport(REQUEST)).status).toBe(503);
  });

  it('does not follow a redirect', async () => {
    const { postReport, model } = await startBackend();
    model.handleCall = ({ request, response }) => response.redirect(307, request.path);

    await postReport(REQUEST).expect(503);

    expect(model.calls).toHaveLength(1);
  });

  it('logs the status and not the API key', async () => {
    const { postReport, model, logLines } = await startBackend({
      LANGUAGE_MODEL_API_KEY: 'test-key',
    });
    model.handleCall = ({ response }) => response.sendStatus(401);

    await postReport(REQUEST);

    expect(logLines.join()).toContain('401');
    expect(logLines.join()).not.toContain('test-key');
  });
});

describe('with one call in flight and one in the queue', () => {
  async function startFullBackend(queuedSignal?: AbortSignal) {
    const backend = await startBackend({
      LANGUAGE_MODEL_CONCURRENCY: '1',
      LANGUAGE_MODEL_QUEUE_LIMIT: '1',
    });
    backend.model.holdCalls();
    const results = Promise.allSettled([
      completePrompt(backend),
      completePrompt(backend, queuedSignal),
    ]);
    const firstCall = await backend.model.waitForCall();

    /** Answers the first call and any later one, and returns the result of the queued call. */
    async function releaseCalls(): Promise<PromiseSettledResult<string>> {
      backend.model.handleCall = echoDraft;
      echoDraft(firstCall);
      return (await results)[1];
    }
    return { ...backend, releaseCalls };
  }

  it('answers a further request with 503 and sends the model nothing more', async () => {
    const { postReport, model } = await startFullBackend();

    await postReport(REQUEST).expect(503);

    expect(model.calls).toHaveLength(1);
  });

  it('runs the queued call after the first', async () => {
    const { releaseCalls } = await startFullBackend();

    expect(await releaseCalls()).toEqual({ status: 'fulfilled', value: '{}' });
  });

  it('accepts requests again once the queue has drained', async () => {
    const { releaseCalls, postReport } = await startFullBackend();

    await releaseCalls();

    expect((await postReport(REQUEST)).status).toBe(200);
  });

  it('refuses a queued call that has used half of its timeout', async () => {
    const { releaseCalls } = await startFullBackend();
    jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 13_000);

    expect(await releaseCalls()).toMatchObject({ reason: expect.any(ServiceUnavailableException) });
  });

  it('skips a queued call whose client has disconnected', async () => {
    const abortController = new AbortController();
    const { releaseCalls, model } = await startFullBackend(abortController.signal);

    abortController.abort();
    await releaseCalls();

    expect(model.calls).toHaveLength(1);
  });
});

describe('client disconnection', () => {
  it('aborts the model call in flight', async () => {
    const { app, model, logLines } = await startBackend();
    model.holdCalls();
    const abortController = new AbortController();
    const responsePromise = fetch(`${await app.getUrl()}/reports`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(REQUEST),
      signal: abortController.signal,
    });
    const { response } = await model.waitForCall();

    abortController.abort();
    await Promise.allSettled([responsePromise, once(response, 'close')]);

    // A call that only ended at its timeout would have logged a warning.
    expect(logLines).toEqual([]);
  });
});
