.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
  padding: 16px;
  overflow-y: auto;
  border-radius: 20px;
  background: var(--surface);
}

.panel h1 {
  margin: 0;
  font: 17px Inter-ExtraBold;
}

.panel section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}

.panel h3 {
  margin: 0;
  color: var(--secondary-text);
  font: 11px Inter-ExtraBold;
  letter-spacing: 1.1px;
  text-transform: uppercase;
}

.panel p {
  margin: 0;
  color: var(--secondary-text);
  overflow-wrap: anywhere;
}

.preview button {
  min-height: 32px;
  padding: 0 10px;
  border: 0;
  border-radius: 10px;
  background: var(--surface-variant);
  color: inherit;
  font: 13px Inter-SemiBold;
  cursor: pointer;
}

.panel button:hover {
  color: var(--primary);
}

.panel button[aria-pressed='true'] {
  background: var(--primary);
  color: var(--surface);
}

.row {
  display: flex;
  gap: 6px;
}

.row > * {
  flex: 1 1 auto;
}

.toggle {
  display: flex;
  align-items: center;
  justify-content: space-between;
  accent-color: var(--primary);
  cursor: pointer;
}

.mail-body {
  max-height: 140px;
  margin: 0;
  padding: 8px;
  overflow-y: auto;
  border-radius: 10px;
  background: var(--surface-variant);
  font: 12px/1.4 Inter-Regular;
  white-space: pre-wrap;
}

.document-dialog {
  width: min(820px, 90vw);
  height: 90vh;
  padding: 0;
  border: 0;
  border-radius: 12px;
}

.document-dialog[open] {
  display: flex;
  flex-direction: column;
}

.document-dialog iframe {
  flex: 1;
  margin: 24px;
  border: 0;
}
