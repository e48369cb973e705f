// The process that alertChecks.js starts. It runs the scheduled function once for each message.
import { alertChecks } from '../../functions/index.js';

process.on('disconnect', () => process.exit());

process.on('message', (id) =>
  alertChecks.run().then(
    () => process.send({ id }),
    (error) => process.send({ id, failure: error.stack }),
  ),
);
