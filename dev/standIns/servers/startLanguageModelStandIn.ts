import express from 'express';

import { startListening, type RunningServer } from './startListening';

export const STAND_IN_MODEL_NAME = 'draft-stand-in';

interface ChatRequest {
  model: string;
  messages: { role: string; content: string }[];
}

/**
 * Starts an OpenAI-compatible server on a free loopback port. The backend's user message is the
 * draft in the shape of the reply, so returning that message gives a true report.
 */
export function startLanguageModelStandIn(
  createReply: (userMessage: string) => string = (userMessage) => userMessage
): Promise<RunningServer> {
  const app = express();
  app.post('/v1/chat/completions', express.json(), (request, response) => {
    const { model, messages } = request.body as ChatRequest;
    const content = createReply(messages[messages.length - 1].content);
    response.json({
      object: 'chat.completion',
      model,
      choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }],
    });
  });
  return startListening(app);
}
