import { Inject, Injectable, Logger, ServiceUnavailableException } from '@nestjs/common';
import { create as createHttpClient, isAxiosError, type AxiosInstance } from 'axios';
import pLimit, { type Limit } from 'p-limit';

import {
  buildCompletionRequest,
  readCompletionContent,
  resolveCompletionUrl,
  type JsonPrompt,
} from './chatCompletion';
import { CONFIG, type Config } from '../config/config';

const MAX_REPLY_BYTES = 256 * 1024;

/** Client of an OpenAI-compatible chat server, with a bound on calls in flight and in the queue. */
@Injectable()
export class LanguageModelService {
  private readonly logger = new Logger(LanguageModelService.name);
  private readonly config: Config['languageModel'];
  private readonly completionUrl: string;
  private readonly httpClient: AxiosInstance;
  private readonly limit: Limit;
  private acceptedCallCount = 0;

  constructor(@Inject(CONFIG) { languageModel }: Config) {
    this.config = languageModel;
    this.completionUrl = resolveCompletionUrl(languageModel.url);
    this.limit = pLimit(languageModel.concurrency);
    this.httpClient = createHttpClient({
      headers: languageModel.apiKey ? { Authorization: `Bearer ${languageModel.apiKey}` } : {},
      maxContentLength: MAX_REPLY_BYTES,
      // The prompt and the key go to the configured address and nowhere else.
      maxRedirects: 0,
      proxy: false,
    });
  }

  get modelName(): string {
    return this.config.name;
  }

  /**
   * Returns the model's reply as text, which may be anything. Throws ServiceUnavailableException if
   * the model is overloaded, unreachable or too slow, or if `signal` aborts.
   */
  async completePrompt(prompt: JsonPrompt, signal: AbortSignal): Promise<string> {
    const { concurrency, queueLimit, timeoutMs } = this.config;
    if (this.acceptedCallCount >= concurrency + queueLimit) {
      throw this.createUnavailableException(`queue is full (queueLimit ${queueLimit})`);
    }

    const deadlineMs = performance.now() + timeoutMs;
    this.acceptedCallCount += 1;
    try {
      return await this.limit(() => this.postPrompt(prompt, deadlineMs, signal));
    } finally {
      this.acceptedCallCount -= 1;
    }
  }

  private async postPrompt(
    prompt: JsonPrompt,
    deadlineMs: number,
    signal: AbortSignal
  ): Promise<string> {
    // Under sustained overload every call would otherwise start just before its deadline, and the
    // model would finish none.
    const remainingMs = Math.ceil(deadlineMs - performance.now());
    if (remainingMs < this.config.timeoutMs / 2) {
      throw this.createUnavailableException('half of the timeout passed in the queue');
    }

    // axios's own timeout restarts with each received byte, so it is not a deadline.
    const abortController = new AbortController();
    const abortCall = (): void => abortController.abort();
    const timer = setTimeout(abortCall, remainingMs);
    signal.addEventListener('abort', abortCall);
    try {
      signal.throwIfAborted();
      const response = await this.httpClient.request<unknown>({
        method: 'POST',
        url: this.completionUrl,
        data: buildCompletionRequest(this.config.name, prompt),
        signal: abortController.signal,
      });
      const content = readCompletionContent(response.data);
      if (content === null) {
        throw new Error('reply is not a chat completion');
      }
      return content;
    } catch (error) {
      if (signal.aborted) {
        throw new ServiceUnavailableException('The request was canceled');
      }
      throw this.createUnavailableException(describeFailure(error));
    } finally {
      clearTimeout(timer);
    }
  }

  /** The reason is for the operator. The caller learns nothing about the model server. */
  private createUnavailableException(reason: string): ServiceUnavailableException {
    this.logger.warn(`Language model call failed: ${reason}`);
    return new ServiceUnavailableException('The language model is unavailable');
  }
}

/** Never serializes an axios error, which holds the API key. */
function describeFailure(error: unknown): string {
  if (isAxiosError(error)) {
    return error.code === 'ERR_CANCELED' ? 'timeout' : `${error.code}: ${error.message}`;
  }
  return String(error);
}
