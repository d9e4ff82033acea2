export { expect } from '@playwright/test';

export * from './accessibility';
export * from './accounts';
export * from './camera';
export * from './controls';
export * from './fixtures';
export * from './photos';
export * from './preview';
export * from './syncActions';
export * from './systemUi';
