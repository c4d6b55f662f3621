import { buildServer } from './build.js';

await buildServer();
