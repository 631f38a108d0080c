import { run } from './shell.mjs';

// npm also runs `prepare` when it installs a checkout's own dependencies, which needs no build.
const installingHere = ['install', 'ci'].includes(process.env.npm_command) && process.env.INIT_CWD === process.cwd();
if (!installingHere) run('npm run -s build');
