/** A `child_process` error carries the arguments and the output, which must not reach the log. Only its code is kept. */
export function redactProcessError(error: unknown, program: string): Error {
    const { code } = error as NodeJS.ErrnoException;
    return Object.assign(new Error(`program "${program}" failed with code ${code}`), { code });
}
