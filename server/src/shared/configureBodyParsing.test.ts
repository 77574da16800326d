import { buildRequest } from '~test/report/reportFixtures';
import { useTestBackend } from '~test/server/useTestBackend';

const startBackend = useTestBackend();

describe('POST /reports with a valid body', () => {
  it.each([
    ['application/json; charset=utf-8', 200],
    ['application/json;charset="UTF-8"', 200],
    ['application/json; charset=iso-8859-1', 415],
    ['text/plain', 400],
  ])('and the content type %s answers %d', async (contentType, expectedStatus) => {
    const { postReport } = await startBackend();

    const response = await postReport(JSON.stringify(buildRequest())).type(contentType);

    expect(response.status).toBe(expectedStatus);
  });
});
