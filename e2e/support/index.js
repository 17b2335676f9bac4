export { expect } from '@playwright/test';

export * from './environment';
export * from './fixtures';
export * from './screenshots';
export * from './server';
export * from './translate';
