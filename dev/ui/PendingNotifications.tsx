import type { ReactElement } from "react";

import type { StoredNotification } from "../deviceState";

const timeFormatter = new Intl.DateTimeFormat(undefined, { dateStyle: "medium", timeStyle: "short" });

export function PendingNotifications({
  notifications,
}: {
  notifications: StoredNotification[];
}): ReactElement {
  return (
    <section className="pending">
      <h2>Pending notifications · {notifications.length}</h2>
      <ul className="panel-card">
        {notifications.length === 0 && <li className="muted">Add a task and its reminder appears here.</li>}
        {notifications.map(({ id, fireAt, payload, actions }) => (
          <li key={id}>
            <div>
              <strong>{payload.title}</strong>
              <time className="muted">{timeFormatter.format(fireAt)}</time>
            </div>
            <button onClick={() => window.preview.fireNotification(id)}>Show</button>
            {actions.map((action) => (
              <button key={action} onClick={() => window.preview.fireNotification(id, action)}>
                {action}
              </button>
            ))}
          </li>
        ))}
      </ul>
    </section>
  );
}
