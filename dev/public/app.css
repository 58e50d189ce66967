/* The page around the app, and the stand-ins for the phone's own surfaces. */
:root {
  --background: #f7f2ea;
  --surface: #fffdf9;
  --surface-muted: #efe8dc;
  --divider: #e7dfd2;
  --text: #1b2438;
  --text-muted: #535c70;
  --accent: #7d5b14;
  --primary: #285e8a;
  --on-primary: #fff;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #14181f;
    --surface: #1e242e;
    --surface-muted: #29303c;
    --divider: #313947;
    --text: #f2ede4;
    --text-muted: #aeb5c2;
    --accent: #ddbb76;
    --primary: #94c3ec;
    --on-primary: #14181f;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: var(--background);
  font:
    15px/1.4 system-ui,
    sans-serif;
}
#root {
  display: flex;
}
/* A covered screen keeps its layout on a phone. Without one, FlashList measures each row as 0 high. */
#root [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
#splash {
  position: fixed;
  inset: 0;
  background: var(--background);
}

/* A phone shows no text selection, focus outline on a field, or permanent scroll bar. */
body:not(.framed) {
  -webkit-user-select: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}
body:not(.framed) * {
  scrollbar-width: none;
}
body:not(.framed) :is(input, textarea, [tabindex="-1"]) {
  outline: none;
}

.notification,
.system-message {
  position: fixed;
  z-index: 10000;
  inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
  border-radius: 20px;
  box-shadow: 0 8px 32px rgb(0 0 0 / 30%);
  background: var(--surface);
  color: var(--text);
}
.notification {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: start;
  overflow: hidden;
}
.notification button {
  min-width: 48px;
  min-height: 48px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.notification-content {
  display: grid;
  padding: 12px 0 12px 16px;
  text-align: left;
  overflow-wrap: anywhere;
}
.notification-content :is(small, span) {
  color: var(--text-muted);
}
.notification .notification-close {
  font-size: 22px;
}
.notification-actions {
  display: flex;
  grid-column: 1 / -1;
}
.notification-actions button {
  flex: 1;
  border-top: 1px solid var(--divider);
  color: var(--primary);
  font-weight: 600;
}

.system-message {
  padding: 16px;
  white-space: pre-wrap;
  pointer-events: none;
  animation: fade-out 0.3s 4s;
}
.system-message::after {
  content: attr(data-text);
}
@keyframes fade-out {
  to {
    opacity: 0;
  }
}
