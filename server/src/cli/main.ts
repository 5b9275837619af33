import { Command } from 'commander';

import { exitWithError } from '../operator-error';
import { accountCommands } from './account-commands';
import { importBibleCommand } from './import-bible';

const program = new Command('npm run cli --').description(
  'Lucerna operator commands. They read the same settings as the server.',
);
for (const command of [...accountCommands, importBibleCommand]) program.addCommand(command);

program.parseAsync().catch(exitWithError);
