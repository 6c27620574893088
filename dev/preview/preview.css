html,
body,
#root,
.stage,
.phone {
  display: flex;
  width: 100%;
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: #0b0d11;
  color: #f4f6fa;
  font:
    14px/1.4 system-ui,
    Roboto,
    sans-serif;
}
html:lang(ko) {
  word-break: keep-all;
}

.phone {
  position: relative;
  flex-direction: column;
  overflow: hidden;
}
.desktop {
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #2b2f38;
}
.desktop .phone {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border-radius: 28px;
  outline: 6px solid #14161b;
}

.panel {
  width: 340px;
  max-height: min(844px, 100vh - 32px);
  overflow-y: auto;
}
.panel h1 {
  margin: 0;
  font-size: 22px;
}
.panel h2,
.handover h2 {
  margin: 24px 0 4px;
  font-size: 15px;
}
.panel p {
  flex: 1;
  margin: 0 0 8px;
  color: #c3c9d4;
}
.panel b {
  display: block;
  color: #f4f6fa;
}
.panel ul {
  margin: 0;
  padding: 0;
}
.panel li,
.panel label,
.buttons {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 28px;
}
.panel button,
.handover button {
  padding: 8px 12px;
  border: 0;
  border-radius: 8px;
  background: #474e5e;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.panel button:disabled {
  opacity: 0.5;
  cursor: default;
}

.handover {
  width: min(360px, 80vw);
  padding: 0 16px 16px;
  border: 0;
  border-radius: 16px;
  background: #2b2f38;
  color: inherit;
}
.handover::backdrop {
  background: #000a;
}
.handover pre,
.handover img {
  width: 100%;
  margin: 12px 0;
  font: inherit;
  white-space: pre-wrap;
}

.notice {
  margin: auto;
  padding: 32px;
  font-size: 16px;
  text-align: center;
}
.date-input {
  box-sizing: border-box;
  width: 100%;
  min-height: 48px;
  padding: 12px;
  border: 1px solid #6b7488;
  border-radius: 12px;
  font:
    16px system-ui,
    Roboto,
    sans-serif;
}
body > .capturing {
  position: fixed;
  z-index: -1;
}
