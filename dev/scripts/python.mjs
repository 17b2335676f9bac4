import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const SERVER_DIRECTORY = fileURLToPath(
  new URL('../../server', import.meta.url),
);
export const SERVER_ENVIRONMENT = {
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  PYTHONUNBUFFERED: '1',
};

/** Returns the path of the interpreter that has the server's packages, or exits. */
export function findPython() {
  const script =
    'import sys, celery, corsheaders, django; print(sys.executable)';
  const { error, status, stdout } = spawnSync(
    'poetry',
    ['run', 'python', '-c', script],
    {
      cwd: SERVER_DIRECTORY,
      encoding: 'utf8',
    },
  );
  if (status !== 0) {
    console.error(
      error
        ? 'Poetry is missing. Install it, then run: poetry -C server install'
        : "The server's packages are missing. Run: poetry -C server install",
    );
    process.exit(1);
  }
  return stdout.trim();
}

/** Runs `python` with the dev settings, and exits with its status when it fails. */
export function runPython(python, pythonArguments) {
  const { status } = spawnSync(python, pythonArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...SERVER_ENVIRONMENT },
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
