import {Command} from 'commander';
import {createHistoryCommand} from './commands/history.js';
import {createImportMetaCommand} from './commands/importMeta.js';
import {createInitCommand} from './commands/init.js';
import {createPruneCommand} from './commands/prune.js';
import {createPublishCommand} from './commands/publish.js';
import {createRollbackCommand} from './commands/rollback.js';
import {createValidateCommand} from './commands/validate.js';

/** Without `--`, npm consumes an option and reports it as npm_config_<name>. The command would then run as if it had not been given. */
function assertNoOptionConsumedByNpm(command) {
    const consumedOption = command.options.find((option) => `npm_config_${option.name().replaceAll('-', '_')}` in process.env);

    if (consumedOption !== undefined) {
        throw new Error(`npm consumed ${consumedOption.long}, so nothing was done. Put -- before the command: npm run content -- ${command.name()} …`);
    }
}

const program = new Command()
    .name('npm run content --')
    .description('Check and publish the content of the Lanecall feed. The commands publish, history, rollback and prune need DATABASE_URL.')
    .hook('preAction', (rootCommand, command) => assertNoOptionConsumedByNpm(command))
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
