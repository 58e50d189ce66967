import { parseArgs } from "node:util";

import getPort, { portNumbers } from "get-port";

import { runExpo } from "./runCli";

const DEFAULT_PORT = 8081;

async function startDevServer(): Promise<number> {
  const { values } = parseArgs({ options: { port: { type: "string" } }, strict: false });
  // Expo would ask for another port when its own is taken, after the address below has been printed.
  const port = values.port ?? (await getPort({ port: portNumbers(DEFAULT_PORT, DEFAULT_PORT + 100) }));
  const portArguments = values.port ? [] : ["--port", String(port)];
  console.log(`\nBrowser preview: http://localhost:${port}/preview.html\n`);
  return runExpo(["start", ...portArguments, ...process.argv.slice(2)], { EXPO_PUBLIC_FOLDER: "dev/public" });
}

void startDevServer().then(process.exit);
