import { RUN_TEMPLATE_NAME, runDevCommand } from './commands';

/** Setting TEMPLATE_DATABASE to an existing template skips loading the sample data. */
export default function createTemplateDatabase(): void {
  if (process.env.TEMPLATE_DATABASE) return;
  process.env.TEMPLATE_DATABASE = RUN_TEMPLATE_NAME;
  runDevCommand('create-template', RUN_TEMPLATE_NAME);
}
