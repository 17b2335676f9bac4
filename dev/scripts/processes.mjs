import { concurrently } from 'concurrently';

import { SERVER_DIRECTORY, SERVER_ENVIRONMENT } from './python.mjs';

/** Returns the commands of the ASGI server, the Celery worker and Celery beat. */
export function getServerCommands({ python, host, port, reload }) {
  const uvicornOptions = `--host ${host} --port ${port} --no-proxy-headers --ws-max-size 65536 --log-level warning`;
  const moduleCommands = {
    server: `uvicorn config.asgi:application ${uvicornOptions}${reload ? ' --reload' : ''}`,
    worker: 'celery --app config --quiet worker --pool threads --concurrency 4',
    beat: 'celery --app config --quiet beat',
  };
  return Object.entries(moduleCommands).map(([name, moduleCommand]) => ({
    name,
    command: `"${python}" -m ${moduleCommand}`,
    cwd: SERVER_DIRECTORY,
    env: SERVER_ENVIRONMENT,
  }));
}

/** Runs `commands` until one of them exits or this process is interrupted. */
export function runProcesses(commands, outputStream = process.stdout) {
  const { result } = concurrently(commands, {
    killOthersOn: ['failure', 'success'],
    prefixColors: ['auto'],
    padPrefix: true,
    outputStream,
  });
  result.catch(() => {
    process.exitCode = 1;
  });
}
