import type { ReactElement } from "react";

import type { DeviceSettings } from "../deviceState";
import { PendingNotifications } from "./PendingNotifications";
import { useDeviceState } from "./useDeviceState";

interface Toggle {
  label: string;
  isOn: (settings: DeviceSettings) => boolean;
  getChanges: (isOn: boolean) => Partial<DeviceSettings>;
}

const TOGGLES: Toggle[] = [
  {
    label: "Deny notifications",
    isOn: (settings) => settings.notificationPermission === "denied",
    getChanges: (isOn) => ({ notificationPermission: isOn ? "denied" : "granted" }),
  },
  {
    label: "Deny the camera",
    isOn: (settings) => settings.cameraPermission === "denied",
    getChanges: (isOn) => ({ cameraPermission: isOn ? "denied" : "granted" }),
  },
  {
    label: "Deny the gallery",
    isOn: (settings) => settings.galleryPermission === "denied",
    getChanges: (isOn) => ({ galleryPermission: isOn ? "denied" : "granted" }),
  },
  {
    label: "Refuse to unlock",
    isOn: (settings) => settings.authenticationResult === "failed",
    getChanges: (isOn) => ({ authenticationResult: isOn ? "failed" : "succeeded" }),
  },
  {
    label: "Fail every save",
    isOn: (settings) => settings.failsStorageWrites,
    getChanges: (isOn) => ({ failsStorageWrites: isOn }),
  },
];

export function PreviewPanel(): ReactElement {
  const deviceState = useDeviceState();
  return (
    <aside className="panel" aria-label="Preview controls">
      <header>
        <h1>Nidelo preview</h1>
        <p>This browser stands in for the phone.</p>
      </header>
      <div className="panel-buttons">
        <button className="primary" onClick={() => window.preview.loadSampleData()}>
          Load sample data
        </button>
        <button onClick={() => window.preview.reset()}>Reset</button>
      </div>
      <section>
        <h2>Phone</h2>
        <div className="panel-card">
          {TOGGLES.map(({ label, isOn, getChanges }) => (
            <label key={label}>
              {label}
              <input
                type="checkbox"
                checked={isOn(deviceState)}
                onChange={(event) => window.preview.configureDevice(getChanges(event.target.checked))}
              />
            </label>
          ))}
        </div>
      </section>
      <PendingNotifications notifications={deviceState.pendingNotifications} />
    </aside>
  );
}
