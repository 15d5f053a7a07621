export * from './renderScreen';
export * from './testRuntime';
export * from './requests';
