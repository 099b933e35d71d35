import { run } from './commands/run.js';
import { serve } from './commands/serve.js';

await run(serve);
