// Server processes run the compiled server, which is what ships, and which starts sooner.
export { buildServer as default } from '../../../scripts/build.js';
