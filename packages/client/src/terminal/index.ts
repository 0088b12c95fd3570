export * from './cellText';
export * from './keyEncoding';
export * from './pasteEncoding';
export * from './RemoteTerminal';
export * from './rowLinks';
export * from './TerminalBuffer';
