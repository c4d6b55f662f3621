// Serves a throwaway world to the process that forked this one, until it disconnects.
import { once } from 'node:events';
import buildTemplate from './template';
import { World } from './world';

await buildTemplate();
const world = await World.start();
process.send!({ url: world.url, courtId: await world.homeCourt() });
await once(process, 'disconnect');
await world.stop();
