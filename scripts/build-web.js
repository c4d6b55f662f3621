import { buildWeb } from './build.js';

buildWeb();
