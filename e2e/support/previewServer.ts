import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import sirv from "sirv";

import { PREVIEW_DIRECTORY } from "../../scripts/paths";

/** Serves the built preview on a free loopback port. */
export async function startPreviewServer() {
  const server = createServer(sirv(PREVIEW_DIRECTORY)).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
