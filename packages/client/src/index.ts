export * from './clientEnvironment';
export * from './ComputerConnection';
export * from './PairingClient';
export * from './parseAddress';
export * from './transferInChunks';
