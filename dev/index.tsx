import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { createRoot } from "react-dom/client";

import { App } from "../App";
import { createPreviewApi } from "./createPreviewApi";
import { browserServices } from "./services/browserServices";
import { startNotificationDelivery } from "./services/notifier";
import { loadPhotoUris } from "./services/photos";
import { NotificationCard } from "./ui/NotificationCard";
import { PreviewPanel } from "./ui/PreviewPanel";

const MIN_FRAMED_WIDTH = 800;

const url = new URL(location.href);

function appendRoot(element: ReactElement): void {
  createRoot(document.body.appendChild(document.createElement("div"))).render(element);
}

async function startApp(): Promise<void> {
  // Without the parameter, a reload starts the app by itself.
  url.searchParams.delete("paused");
  history.replaceState(null, "", url);
  await loadPhotoUris();
  startNotificationDelivery();
  registerRootComponent(() => <App services={browserServices} />);
  appendRoot(<NotificationCard />);
}

/** The iframe makes the phone's size the app's window size. */
function showFramedApp(): void {
  document.body.className = "framed";
  Object.defineProperty(window, "preview", { get: () => window[0]?.preview });
  appendRoot(
    <main>
      <iframe className="phone" title="Nidelo" src="?frameless" />
      <PreviewPanel />
    </main>,
  );
}

if (window.innerWidth >= MIN_FRAMED_WIDTH && !url.searchParams.has("frameless")) {
  showFramedApp();
} else {
  window.preview = createPreviewApi(startApp);
  if (!url.searchParams.has("paused")) {
    void startApp();
  }
}
