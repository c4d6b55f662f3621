import { buildWeb } from './steps.js';

buildWeb();
