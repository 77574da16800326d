import { ConsoleLogger } from '@nestjs/common';

import { loadConfig } from './config/config';
import { createApp } from './createApp';

async function startServer(logger: ConsoleLogger): Promise<void> {
  const config = loadConfig(process.env);
  const app = await createApp(config, logger);
  // On SIGTERM or SIGINT, stop listening, answer the requests in flight, then exit with code 0.
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await app.listen(config.port, config.host);
  logger.log(`Listening on ${await app.getUrl()}`);
}

const logger = new ConsoleLogger({ colors: process.stdout.isTTY === true });
startServer(logger).catch((error: Error) => {
  logger.error(`Cannot start the server:\n${error.message}`);
  process.exitCode = 1;
});
