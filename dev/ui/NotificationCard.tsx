import type { ReactElement } from "react";

import { fireNotification, notifier } from "../services/notifier";
import { useDeviceState } from "./useDeviceState";

/** Shows the latest delivered notification above the app. */
export function NotificationCard(): ReactElement | null {
  const { deliveredNotifications, actionLabels } = useDeviceState();
  const [notification] = deliveredNotifications;
  if (!notification) {
    return null;
  }
  const { id, payload, actions } = notification;
  const otherCount = deliveredNotifications.length - 1;
  return (
    <section key={id} className="notification" aria-label="Notification">
      <button className="notification-content" onClick={() => fireNotification(id, "open")}>
        <small>{otherCount > 0 ? `Nidelo · ${otherCount} more` : "Nidelo"}</small>
        <strong>{payload.title}</strong>
        <span>{payload.body}</span>
      </button>
      <button className="notification-close" aria-label="Dismiss" onClick={() => notifier.dismiss(id)}>
        ×
      </button>
      <div className="notification-actions">
        {actions.map((action) => (
          <button key={action} onClick={() => fireNotification(id, action)}>
            {actionLabels[action]}
          </button>
        ))}
      </div>
    </section>
  );
}
