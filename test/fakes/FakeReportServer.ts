import { buildReportDraft } from '@sideon/core/report/buildReportDraft';
import type { ReportRequest } from '@sideon/core/report/types';
import {
  AxiosError,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';

import { Gate } from './Gate';

export type ServerReply =
  | 'report'
  | 'banned_phrase'
  | 'timeout'
  | 'android_timeout'
  | 'connection_error'
  | { status: number; body?: string; headers?: Record<string, string> };

/** An axios adapter that answers POST /reports with the draft report, or with scripted replies. */
export class FakeReportServer {
  /** Each is used once, in order. After them defaultReply applies. */
  nextReplies: ServerReply[] = [];
  defaultReply: ServerReply = 'report';
  /** While closed, requests stay in flight. */
  readonly gate = new Gate();
  readonly requests: InternalAxiosRequestConfig[] = [];
  /** The most requests that were open at once. */
  maxInFlightCount = 0;
  private readonly inFlightRequests = new Set<InternalAxiosRequestConfig>();

  /** Forgets the open requests of a process that was killed. */
  dropConnections(): void {
    this.inFlightRequests.clear();
  }

  getRequestBodies(): ReportRequest[] {
    return this.requests.map((config) => JSON.parse(config.data));
  }

  async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    this.requests.push(config);
    this.inFlightRequests.add(config);
    this.maxInFlightCount = Math.max(this.maxInFlightCount, this.inFlightRequests.size);
    await this.gate.waitUntilOpen(config.signal as AbortSignal | undefined);
    this.inFlightRequests.delete(config);
    if (config.signal?.aborted) {
      throw new CanceledError(undefined, config);
    }
    const reply = this.nextReplies.shift() ?? this.defaultReply;
    if (reply === 'timeout') {
      throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
    }
    if (reply === 'android_timeout' || reply === 'connection_error') {
      // React Native's XMLHttpRequest holds the native error's message in responseText.
      const responseText = reply === 'android_timeout' ? 'timeout' : 'Failed to connect';
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, { responseText });
    }
    const { status, body, headers } =
      typeof reply === 'string' ? this.createReportReply(reply, config) : reply;
    const response = {
      status,
      statusText: '',
      data: body,
      headers: { 'content-type': 'application/json', ...headers },
      config,
    };
    if (status >= 300) {
      throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  }

  /** modelVersion holds the request's number, so that a test can tell two reports apart. */
  private createReportReply(
    kind: 'report' | 'banned_phrase',
    config: InternalAxiosRequestConfig
  ): Exclude<ServerReply, string> {
    const report = {
      ...buildReportDraft(JSON.parse(config.data)),
      ...(kind === 'banned_phrase' && { drill: 'That swing was an 8/10.' }),
      modelVersion: `request-${this.requests.indexOf(config) + 1}`,
    };
    return { status: 200, body: JSON.stringify(report) };
  }
}
