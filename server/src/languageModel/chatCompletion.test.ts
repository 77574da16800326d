import { readCompletionContent, resolveCompletionUrl } from './chatCompletion';

describe('resolveCompletionUrl', () => {
  it.each(['', '/', '/v1', '/v1/', '/v1/chat/completions'])('accepts the path "%s"', (path) => {
    expect(resolveCompletionUrl(`http://model:8080${path}`)).toBe(
      'http://model:8080/v1/chat/completions'
    );
  });

  it("keeps a reverse proxy's path prefix", () => {
    expect(resolveCompletionUrl('https://model/llm/v1')).toBe(
      'https://model/llm/v1/chat/completions'
    );
  });
});

describe('readCompletionContent', () => {
  const usage = { prompt_tokens: 480, completion_tokens: 2, total_tokens: 482 };

  it("reads llama.cpp's reply", () => {
    const message = { role: 'assistant', reasoning_content: 'Keep it short.', content: '{}' };
    const body = {
      object: 'chat.completion',
      choices: [{ finish_reason: 'stop', index: 0, message }],
      usage,
      timings: { predicted_n: 2, predicted_ms: 40.5 },
    };

    expect(readCompletionContent(body)).toBe('{}');
  });

  it("reads Ollama's reply, whose finish_reason can be null", () => {
    const body = {
      object: 'chat.completion',
      system_fingerprint: 'fp_ollama',
      choices: [{ index: 0, message: { role: 'assistant', content: '{}' }, finish_reason: null }],
      usage,
    };

    expect(readCompletionContent(body)).toBe('{}');
  });

  it.each([['<html></html>'], [{ choices: [] }], [{ error: { message: 'failed' } }]])(
    'returns null for %p',
    (body) => {
      expect(readCompletionContent(body)).toBeNull();
    }
  );
});
