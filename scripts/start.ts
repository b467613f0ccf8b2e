import { gatherWebFiles, PRACTICE_SERVICES, runExpo } from './expo';

const expo = runExpo(['start', '--dev-client', ...process.argv.slice(2)], {
  ...PRACTICE_SERVICES,
  ...gatherWebFiles(),
});
expo.on('exit', (code) => process.exit(code));
process.on('SIGTERM', () => expo.kill());
