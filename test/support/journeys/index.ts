// Steps that several browser tests take, as a user would.
export * from './billing';
export * from './coach';
export * from './data';
export * from './panel';
export * from './routine';
export * from './scan';
