import { getErrorMessage } from '@sidedesk/protocol';
import { createProgram } from './cli/createProgram';

try {
    await createProgram(process.env).parseAsync();
} catch (error) {
    console.error(getErrorMessage(error));
    process.exit(1);
}
