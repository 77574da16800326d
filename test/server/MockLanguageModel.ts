import express, { type Request, type Response } from 'express';

import { startListening, type RunningServer } from '~dev/standIns/servers/startListening';

/** Texts of a draft or of its rewording, by key. */
export type TextsByKey = Record<string, string>;

export interface ModelCall {
  request: Request;
  response: Response;
  draftTexts: TextsByKey;
}

export function sendCompletion(response: Response, content: string | null): void {
  response.json({ choices: [{ message: { role: 'assistant', content } }] });
}

export function echoDraft({ response, draftTexts }: ModelCall): void {
  sendCompletion(response, JSON.stringify(draftTexts));
}

/** A model server on a free loopback port. It records its calls and echoes the draft by default. */
export class MockLanguageModel {
  readonly calls: ModelCall[] = [];
  handleCall: (call: ModelCall) => void = echoDraft;
  private server!: RunningServer;
  private notifyCall = (): void => {};

  get url(): string {
    return this.server.url;
  }

  async start(): Promise<void> {
    const app = express();
    app.post('/v1/chat/completions', express.json(), (request, response) => {
      const call = { request, response, draftTexts: JSON.parse(request.body.messages[1].content) };
      this.calls.push(call);
      this.handleCall(call);
      this.notifyCall();
    });
    this.server = await startListening(app);
  }

  close(): Promise<void> {
    return this.server.close();
  }

  replyWithTexts(reword: (draftTexts: TextsByKey) => object): void {
    this.handleCall = ({ response, draftTexts }) =>
      sendCompletion(response, JSON.stringify(reword(draftTexts)));
  }

  /** Leaves each call unanswered until the test answers it. */
  holdCalls(): void {
    this.handleCall = () => {};
  }

  async waitForCall(index = 0): Promise<ModelCall> {
    while (this.calls.length <= index) {
      await new Promise<void>((resolve) => (this.notifyCall = resolve));
    }
    return this.calls[index];
  }
}
