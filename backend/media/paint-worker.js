// A worker thread does not inherit the TypeScript loader. The bundle has paint-task.ts, compiled, under this name.
require('tsx/cjs');

module.exports = require('./paint-task.ts').default;
