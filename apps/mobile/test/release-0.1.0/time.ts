// Import it before the app, whose clock reads the time once: it sets the phone to two minutes after the files were written.
import { killedAt } from './surroundings.json';

const realNow = Date.now;
const behindMs = realNow() - (killedAt + 120_000);
Date.now = () => realNow() - behindMs;
