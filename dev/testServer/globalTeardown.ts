import { RUN_TEMPLATE_NAME, runDevCommand } from './commands';

export default function dropTemplateDatabase(): void {
  if (process.env.TEMPLATE_DATABASE === RUN_TEMPLATE_NAME)
    runDevCommand('drop-template', RUN_TEMPLATE_NAME);
}
