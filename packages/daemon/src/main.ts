import { createProgram } from './cli/createProgram';
import { describeError } from './systemErrors';

try {
    await createProgram(process.env).parseAsync();
} catch (error) {
    console.error(describeError(error));
    process.exit(1);
}
