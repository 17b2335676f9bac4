// `npm run dev`: prepares the database and starts every development process.
import expoEnvironment from './expoEnvironment.json' with { type: 'json' };
import { getServerCommands, runProcesses } from './processes.mjs';
import { findPython, runPython } from './python.mjs';

const SERVER_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

// A physical phone reaches this computer at LAN_ADDRESS; see dev/README.md.
const lanAddress = process.env.LAN_ADDRESS;
const serverUrl = `http://${lanAddress ?? '127.0.0.1'}:${SERVER_PORT}`;
process.env.PUBLIC_URL = serverUrl;

const python = findPython();
runPython(python, ['-m', 'dev.prepare_services']);

console.log(`
  Browser preview   http://localhost:${PREVIEW_PORT}
  Metro (phone)     http://${lanAddress ?? 'localhost'}:${METRO_PORT}
  Server            ${serverUrl}

  Test logins, with the password terazi-dev-password
    Clients         client@example.com, client2@example.com to client10@example.com
    Lawyer          lawyer@example.com
    Applicant       applicant@example.com
    Verifier        verifier@example.com

  Each mail, SMS and push is printed below. Ctrl-C stops everything.
`);

runProcesses([
  ...getServerCommands({
    python,
    host: lanAddress ? '0.0.0.0' : '127.0.0.1',
    port: SERVER_PORT,
    reload: true,
  }),
  {
    name: 'metro',
    command: `expo start --dev-client --port ${METRO_PORT} ${lanAddress ? '--lan' : '--localhost'}`,
    env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: serverUrl },
  },
  {
    name: 'preview',
    command: `expo start --web --localhost --port ${PREVIEW_PORT} dev/preview`,
    env: expoEnvironment,
  },
]);
