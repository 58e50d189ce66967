import { spawnSync } from "node:child_process";

const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Runs the CLI at `modulePath` with Node, which needs no shell on any system, and returns its exit code. */
export function runCli(modulePath: string, args: string[], environment: Record<string, string> = {}): number {
  const { status } = spawnSync(process.execPath, [require.resolve(modulePath), ...args], {
    stdio: "inherit",
    env: { ...process.env, ...environment },
  });
  return status ?? 1;
}

export function runExpo(args: string[], environment: Record<string, string> = {}): number {
  return runCli("expo/bin/cli", args, { ...EXPO_ENVIRONMENT, ...environment });
}
