// A long simulation: node app/testing/simulation/run.js [SCHEDULES] [SEED]
import { simulate } from './simulate.js';

const [schedules = 10_000, seed = 1] = process.argv.slice(2).map(Number);

console.log({ seed, ...(await simulate({ seed, schedules })) });
