// The server in a child process. It reports its port, and answers each message with its peak memory.
import { pino } from 'pino';

import { parseConfig } from '@/server/config';
import { startServer } from '@/server/httpServer';

const logger = pino({ level: 'error' }, process.stderr);
void startServer({ config: parseConfig(process.env), mailer: null, logger }).then(({ port }) => {
  process.on('message', () => process.send(process.resourceUsage().maxRSS * 1024));
  process.on('disconnect', () => process.exit());
  process.send(port);
});
