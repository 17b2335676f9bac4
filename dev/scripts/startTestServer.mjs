// Starts the server for the browser tests on an empty database. playwright.config.js sets the environment.
import { createWriteStream } from 'node:fs';

import { getServerCommands, runProcesses } from './processes.mjs';
import { findPython, runPython } from './python.mjs';

const { hostname, port } = new URL(process.env.PUBLIC_URL);
const python = findPython();

runPython(python, ['-m', 'dev.prepare_services', '--reset']);
runProcesses(
  getServerCommands({ python, host: hostname, port }),
  createWriteStream(`${process.env.DATA_DIRECTORY}/server.log`),
);
