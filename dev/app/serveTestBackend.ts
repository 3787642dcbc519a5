// The backend of the app's screen tests. It prints its addresses and runs until standard input ends.
import { once } from 'node:events';

import { startThrowawayServers } from '../server/startThrowawayServers';

const { apiUrl, controlUrl, close } = await startThrowawayServers();
console.log(JSON.stringify({ apiUrl, controlUrl }));
await once(process.stdin.resume(), 'end');
await close();
