/* A phone has no scroll bar track, and a text field shows its focus with its own border. */
* {
  scrollbar-width: none;
}
input[dir],
textarea[dir] {
  outline: none;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 1000;
  pointer-events: none;
}
.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 0 28px 0 36px;
}
.status-bar::before {
  content: '9:41';
  flex: 1;
  font:
    15px Inter_600SemiBold,
    sans-serif;
}
.home-indicator {
  inset: auto 33% 6px;
  height: 4px;
  border-radius: 2px;
  background: currentColor;
}
.device-notice {
  position: fixed;
  z-index: 1000;
  inset-inline: 8px;
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border-radius: 18px;
  pointer-events: none;
  font: 14px/1.35 sans-serif;
  overflow-wrap: anywhere;
  white-space: pre-line;
  color: white;
  background: #2b2f3a;
  box-shadow: 0 8px 24px #0004;
}

.shell {
  color-scheme: light dark;
  --surface: light-dark(#fff, #171f36);
  --control: light-dark(#f4f6fb, #212b47);
  --accent: light-dark(#0b5fea, #7fb0ff);
  --secondary: light-dark(#5a6275, #a3aec7);
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  font:
    14px/1.4 Inter_400Regular,
    sans-serif;
  color: light-dark(#10131f, #f4f6fb);
  background: light-dark(#dde2ec, #070b17);
}
.phone-frame {
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid light-dark(#10131f, #2e3a5c);
  border-radius: 52px;
  background: var(--surface);
  box-shadow: 0 24px 60px #10131f40;
}
.phone-frame iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: none;
  clip-path: inset(0 round 42px);
}

.side-panel {
  display: grid;
  gap: 10px;
  width: 310px;
  max-height: calc(100vh - 24px);
  overflow-y: auto;
}
.side-panel section {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--surface);
}
.side-panel :is(h1, h2, p) {
  margin: 0;
}
.side-panel :is(h1, h2, strong, output, a) {
  font-family: Inter_600SemiBold, sans-serif;
  font-weight: normal;
}
.side-panel h1 {
  font-size: 22px;
}
.side-panel h2 {
  font-size: 14px;
}
.side-panel :is(p, small) {
  display: block;
  font-size: 12px;
  color: var(--secondary);
}
.side-panel output {
  font-size: 28px;
  letter-spacing: 4px;
  user-select: all;
}
.side-panel a {
  color: var(--accent);
}
.side-panel :is(button, select) {
  padding: 8px 12px;
  border: 1px solid transparent;
  border-radius: 12px;
  font: inherit;
  color: inherit;
  background: var(--control);
  cursor: pointer;
}
.side-panel :is(button, select):hover {
  border-color: var(--accent);
}
.side-panel :is(.login, label) {
  display: flex;
  align-items: center;
  gap: 6px;
  text-align: left;
}
.role {
  margin-left: auto;
  padding: 2px 8px;
  border-radius: 10px;
  font-size: 12px;
  color: #15206e;
  background: #e3eeff;
}
.role.driver {
  background: #ffcb3d;
}
