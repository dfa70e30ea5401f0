// The whole console is one download. As separate ones, their shared parts would join everyone's start-up bundle.
export * from './learning';
export * from './verification';
export * from './wording';
