.preview {
  display: flex;
  gap: 40px;
  align-items: center;
  justify-content: center;
  height: 100vh;
  background: #e4e1d9;
  color: #1c1c1e;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.preview iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #14161f;
  border-radius: 44px;
  box-shadow: 0 24px 60px rgb(0 0 0 / 25%);
}
.preview aside {
  box-sizing: border-box;
  width: 360px;
  max-height: calc(100vh - 48px);
  overflow-y: auto;
  padding: 20px;
  border-radius: 22px;
  background: #fff;
}
.preview h1 {
  margin: 0;
  font-size: 20px;
}
.preview h2,
.preview .note {
  margin: 18px 0 8px;
  color: #63636a;
  font-size: 13px;
  overflow-wrap: anywhere;
}
.preview pre {
  padding: 12px;
  border-radius: 12px;
  background: #f4f2ed;
  font-size: 12px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.choice {
  padding: 7px 12px;
  border: 0;
  border-radius: 999px;
  background: #f0f0f2;
  font: inherit;
  cursor: pointer;
}
.choice.selected {
  background: #0a62d6;
  color: #fff;
}
