import { runExpo } from './lib/runExpo';

process.exitCode = runExpo(process.argv.slice(2));
