// These screens share the form and its charts. Loaded as one, that code stays out of the start-up bundle, and
// Complete never waits for a download.
export { default as Assess } from './assess';
export { default as EditTemplate } from './edit-template';
export { default as NewTemplate } from './new-template';
export { default as QuickResult } from './quick-result';
export { default as Result } from './result';
export { default as Tools } from './tools';
