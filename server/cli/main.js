import {Command} from 'commander';
import {createHistoryCommand} from './commands/history.js';
import {createImportMetaCommand} from './commands/importMeta.js';
import {createInitCommand} from './commands/init.js';
import {createPruneCommand} from './commands/prune.js';
import {createPublishCommand} from './commands/publish.js';
import {createRollbackCommand} from './commands/rollback.js';
import {createValidateCommand} from './commands/validate.js';

const program = new Command()
    .name('npm run content --')
    .description('Check and publish the content of the Lanecall feed. The commands publish, history, rollback and prune need DATABASE_URL.')
    .addCommand(createInitCommand())
    .addCommand(createImportMetaCommand())
    .addCommand(createValidateCommand())
    .addCommand(createPublishCommand())
    .addCommand(createHistoryCommand())
    .addCommand(createRollbackCommand())
    .addCommand(createPruneCommand());

try {
    await program.parseAsync();
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
}
