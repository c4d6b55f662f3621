import { buildWeb, install, PICKUP, supervise } from './steps.js';

install();
buildWeb();
console.log('\n▸ Starting the server');
supervise(process.execPath, [...PICKUP, 'serve']);
