.shell {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: var(--color-raised);
  color: var(--color-foreground);
  font: 14px Inter-Regular, sans-serif;
}
.phone {
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 32px);
  overflow: hidden;
  border: 6px solid #3a3842;
  border-radius: 40px;
  background: var(--color-background);
}
.phone iframe {
  width: 100%;
  height: 100%;
  padding-top: 16px;
  border: 0;
}
.panel {
  width: 320px;
  max-height: calc(100vh - 32px);
  overflow: auto;
  padding: 4px 16px 16px;
  border-radius: 18px;
  background: var(--color-surface);
}
.panel h2 {
  margin: 16px 0 6px;
  color: var(--color-muted);
  font: 12px Inter-SemiBold, sans-serif;
}
.panel > div,
.panel > form {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  margin-top: 6px;
}
.panel button,
.panel label,
.panel input[name='phrase'] {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 6px 10px;
  border-radius: 10px;
  background: var(--color-raised);
}
.panel input[name='phrase'] {
  flex: 1;
  min-width: 0;
}
.panel pre {
  overflow: auto;
  font-size: 11px;
  white-space: pre-wrap;
}
.panel > iframe {
  width: 816px;
  height: 1056px;
  background: white;
  zoom: 0.35;
}
