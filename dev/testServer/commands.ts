import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const SERVER_DIRECTORY = path.join(__dirname, '../../server');
export const DEV_COMMAND = ['run', 'python', '-m', 'dev'];

export function runDevCommand(...commandArguments: string[]): void {
  execFileSync('poetry', [...DEV_COMMAND, ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** The sample-data database that this test run creates, and that each test server copies. */
export const RUN_TEMPLATE_NAME = `reva_template_${process.pid}`;
