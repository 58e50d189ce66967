/* The phone frame and the control panel of a wide window. */
.framed {
  background: var(--surface-muted);
  color: var(--text);
}
.framed :is(#root, #splash) {
  display: none;
}
.framed main {
  --phone-height: min(844px, 100vh - 52px);
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100vh;
}
.phone {
  flex: none;
  width: 390px;
  height: var(--phone-height);
  border: 10px solid #0d1017;
  border-radius: 34px;
  box-shadow: 0 24px 60px rgb(0 0 0 / 25%);
  background: var(--background);
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 20px;
  width: 360px;
  height: var(--phone-height);
}
.panel h1 {
  margin: 0;
  font:
    600 26px/1.3 Georgia,
    serif;
}
.panel h2 {
  margin: 0 0 8px 4px;
  color: var(--accent);
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.panel p,
.panel .muted {
  margin: 0;
  color: var(--text-muted);
  font-size: 13px;
}
.panel button {
  border: 0;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.panel button:hover {
  filter: brightness(0.95);
}

.panel-buttons {
  display: flex;
  gap: 8px;
}
.panel-buttons button {
  padding: 12px 20px;
  border-radius: 14px;
  background: var(--surface);
  color: var(--primary);
}
.panel-buttons .primary {
  flex: 1;
  background: var(--primary);
  color: var(--on-primary);
}

.panel-card {
  margin: 0;
  padding: 0 14px;
  overflow-y: auto;
  border-radius: 16px;
  background: var(--surface);
  scrollbar-width: thin;
}
.panel-card > * {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 4px;
  padding: 10px 0;
}
.panel-card > * + * {
  border-top: 1px solid var(--divider);
}
.panel-card input {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--primary);
}

.pending {
  display: flex;
  flex-direction: column;
  min-height: 0;
}
.pending li div {
  display: grid;
  flex: 1;
  font-size: 13px;
}
.pending strong {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.pending button {
  padding: 6px 9px;
  border-radius: 999px;
  background: var(--surface-muted);
  color: var(--text);
  font-size: 12px;
  text-transform: capitalize;
}
