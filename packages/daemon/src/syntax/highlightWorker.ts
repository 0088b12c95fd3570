/** The entry point of the worker thread that `SyntaxHighlighter` starts. */
import { parentPort } from 'node:worker_threads';
import { tokenizeLines } from './tokenizeLines';

parentPort?.on('message', ({ text, language }: { text: string; language: string }) => {
    parentPort?.postMessage(tokenizeLines(text, language));
});
