export * from './renderScreen';
export * from './testRuntime';
