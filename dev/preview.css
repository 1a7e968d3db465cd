.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  min-width: 0;
  background: #d9d1ca;
}
.phone {
  display: flex;
  flex-direction: column;
  width: 390px;
  height: min(844px, 100% - 32px);
  overflow: clip;
  border-radius: 28px;
  background: #f6f2ee;
  box-shadow: 0 12px 40px #0003;
}
.phone > p {
  margin: auto;
  font-family: sans-serif;
  color: #6b5d53;
}

/* A phone draws no focus ring, and its keyboard types the capitals. */
.phone input {
  outline: none;
}
.phone input[autocapitalize='characters']:not(:placeholder-shown) {
  text-transform: uppercase;
}
.phone * {
  scrollbar-width: none;
}
/* A browser scrolls a container with hidden overflow to a focused field, which would displace a sheet. */
.phone [role='dialog'] > div {
  overflow: clip !important;
}

.panel {
  color-scheme: light;
  width: 280px;
  max-height: 90dvh;
  overflow: auto;
  font:
    14px/1.4 Roboto_400Regular,
    sans-serif;
  color: #2e251f;
}
.panel summary {
  cursor: pointer;
  font-size: 16px;
}
.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  min-width: 0;
  margin: 12px 0;
  padding: 0;
  border: 0;
}
.panel legend {
  margin-bottom: 4px;
  padding: 0;
  font-weight: bold;
}
.panel :is(button, input, select) {
  max-width: 100%;
  padding: 7px 12px;
  border: 0;
  border-radius: 16px;
  background: #fff;
  font: inherit;
}
.panel p {
  width: 100%;
  margin: 0;
}

@media (max-width: 760px) {
  .phone {
    width: 100%;
    height: 100%;
    border-radius: 0;
  }
  .panel {
    position: fixed;
    top: 0;
    z-index: 1;
    width: auto;
    padding: 0 12px;
    border-radius: 0 0 10px 10px;
    background: #d9d1ca;
  }
  .panel[open] {
    width: 280px;
  }
  .panel summary {
    font-size: 11px;
  }
}
