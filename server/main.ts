import { parseConfig } from './config';
import { startServer } from './httpServer';
import { createLogger } from './logger';
import { exitWithError, waitForShutdownSignal } from './processLifecycle';
import { createSmtpMailer } from './services/smtpMailer';

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = createLogger(config.logLevel);
  const mailer = config.smtp && createSmtpMailer(config.smtp);
  if (!mailer) logger.warn('SMTP_URL is not set, so password reset is unavailable');

  const server = await startServer({ config, logger, mailer });
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ port: server.port }, 'Server listening');

  logger.info({ signal: await shutdownSignal }, 'Server stopping');
  await server.stop();
}

main().catch(exitWithError);
