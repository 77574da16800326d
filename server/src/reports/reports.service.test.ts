import { buildReportDraft } from '@sideon/core/report/buildReportDraft';
import { DRAFT_MODEL_VERSION } from '@sideon/core/report/reconcileReport';

import { buildRequestWithVerdicts } from '~test/report/reportFixtures';
import { sendCompletion, type TextsByKey } from '~test/server/MockLanguageModel';
import { useTestBackend } from '~test/server/useTestBackend';

const startBackend = useTestBackend();

const REQUEST = buildRequestWithVerdicts(
  { dink_low_knee_flexion: 'present', dink_long_backswing: 'present', dink_head_rise: 'absent' },
  { hiddenMetrics: ['shoulder_turn'] }
);
const DRAFT = buildReportDraft(REQUEST);

function appendWords(text: string, words: string): string {
  return text.replace(/\.$/, ` ${words}.`);
}

describe('POST /reports', () => {
  it("returns the report under the model's name", async () => {
    const { postReport } = await startBackend();

    const response = await postReport(REQUEST).expect(200);

    expect(response.body).toEqual({ ...DRAFT, modelVersion: 'test-model' });
  });

  it('uses a faithful rewording', async () => {
    const { postReport, model } = await startBackend();
    model.replyWithTexts((texts) => ({ ...texts, drill: appendWords(texts.drill, 'today') }));

    expect((await postReport(REQUEST)).body.drill).toBe(appendWords(DRAFT.drill, 'today'));
  });

  it('keeps the faithful texts of a reply that has an unfaithful one', async () => {
    const { postReport, model } = await startBackend();
    model.replyWithTexts((texts) => ({
      issue1: 'A 3/10.',
      drill: appendWords(texts.drill, 'today'),
    }));

    expect((await postReport(REQUEST)).body).toMatchObject({
      issues: DRAFT.issues,
      drill: appendWords(DRAFT.drill, 'today'),
    });
  });

  it.each<[string, (texts: TextsByKey) => object]>([
    ['adds a text', (texts) => ({ ...texts, issue3: 'Your grip is too tight.' })],
    ['omits a text', (texts) => ({ ...texts, issue2: undefined })],
    ['blanks a text', (texts) => ({ ...texts, issue2: ' ' })],
    ['returns a list for a text', (texts) => ({ ...texts, drill: [texts.drill] })],
    ['swaps two issues', (texts) => ({ ...texts, issue1: texts.issue2, issue2: texts.issue1 })],
    [
      'uses a banned phrase',
      (texts) => ({ ...texts, drill: appendWords(texts.drill, 'for spin') }),
    ],
    [
      'mentions a hidden metric',
      (texts) => ({ ...texts, drill: appendWords(texts.drill, 'and rotate') }),
    ],
    ['invents a number', (texts) => ({ ...texts, issue2: appendWords(texts.issue2, 'by 12') })],
  ])("returns the draft's text when the model %s", async (_description, reword) => {
    const { postReport, model } = await startBackend();
    model.replyWithTexts(reword);

    expect((await postReport(REQUEST)).body).toMatchObject(DRAFT);
  });

  it.each([
    ['truncated JSON', '{"working1": "Your head st'],
    ['prose', 'Sure! Here is the report.'],
    ['a JSON array', '[]'],
    ['JSON null', 'null'],
    ['no content', null],
  ])('returns the draft under its own name when the reply is %s', async (_description, content) => {
    const { postReport, model } = await startBackend();
    model.handleCall = ({ response }) => sendCompletion(response, content);

    expect((await postReport(REQUEST)).body).toEqual({
      ...DRAFT,
      modelVersion: DRAFT_MODEL_VERSION,
    });
  });

  describe('with free text in the request', () => {
    const requestText = 'free-text-of-the-request';
    const request = {
      ...REQUEST,
      readings: REQUEST.readings.map((reading) => ({ ...reading, note: requestText })),
      hidden: REQUEST.hidden.map((hidden) => ({ ...hidden, reason: requestText })),
    };

    it('sends none of it to the model', async () => {
      const { postReport, model } = await startBackend();

      await postReport(request);

      expect(JSON.stringify(model.calls[0].request.body)).not.toContain(requestText);
    });

    it('logs none of it, whether the request succeeds, is invalid or fails', async () => {
      const { postReport, model, logLines } = await startBackend();

      await postReport(request).expect(200);
      await postReport({ ...request, angle: requestText }).expect(400);
      model.handleCall = ({ response }) => response.sendStatus(500);
      await postReport(request).expect(503);

      expect(logLines.join()).not.toContain(requestText);
    });
  });
});
