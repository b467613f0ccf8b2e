import { exportRelease, PLATFORMS } from './expo';

async function build(asked: string[]): Promise<void> {
  for (const platform of PLATFORMS) {
    if (asked.length === 0 || asked.includes(platform)) await exportRelease(platform);
  }
}

void build(process.argv.slice(2));
