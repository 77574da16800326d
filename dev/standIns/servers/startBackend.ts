import { SOURCE_ARGUMENTS, spawnBackend } from './spawnBackend';
import { STAND_IN_MODEL_NAME, startLanguageModelStandIn } from './startLanguageModelStandIn';
import { LOOPBACK_HOST, type ListenOptions, type RunningServer } from './startListening';

export interface BackendOptions extends ListenOptions {
  corsOrigins?: string[];
}

/**
 * Starts the real backend from its source. It calls the model at LANGUAGE_MODEL_URL if that is set,
 * and otherwise a stand-in that starts and stops with it.
 */
export async function startBackend({
  host = LOOPBACK_HOST,
  port = 0,
  corsOrigins = [],
}: BackendOptions = {}): Promise<RunningServer> {
  const environment = { HOST: host, PORT: String(port), CORS_ORIGINS: corsOrigins.join(',') };
  if (process.env.LANGUAGE_MODEL_URL) {
    return spawnBackend(SOURCE_ARGUMENTS, environment);
  }

  const model = await startLanguageModelStandIn();
  try {
    const backend = await spawnBackend(SOURCE_ARGUMENTS, {
      ...environment,
      LANGUAGE_MODEL_URL: model.url,
      LANGUAGE_MODEL_NAME: STAND_IN_MODEL_NAME,
    });
    return {
      url: backend.url,
      async close() {
        await backend.close();
        await model.close();
      },
    };
  } catch (error) {
    await model.close();
    throw error;
  }
}
