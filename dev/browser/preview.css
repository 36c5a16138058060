.preview {
  display: flex;
  flex: 1;
  align-items: safe center;
  justify-content: safe center;
  gap: 40px;
  padding: 24px;
  overflow: auto;
  background: #dcdee1;
  color: #2a2a2a;
  font:
    13px/18px IBMPlexSans_400Regular,
    sans-serif;
}

.phone {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  overflow: clip;
  isolation: isolate;
  background: #f5f3f0;
  box-shadow:
    0 0 0 8px #12181f,
    0 16px 40px #00000040;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 28px;
  color: #12333d;
  font:
    14px/18px IBMPlexSans_600SemiBold,
    sans-serif;
  pointer-events: none;
}

.status-bar > span {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 0 8px;
  border-radius: 10px;
  background: #ffffffb8;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #7d8590;
  pointer-events: none;
}

.screen-off {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  padding: 40% 16px 0;
  background: #000;
  color: #94a3b8;
}

.screen-off time {
  color: #f1f5f9;
  font-size: 64px;
  line-height: 1;
}

.screen-off p {
  align-self: stretch;
  padding: 12px 16px;
  border-radius: 18px;
  background: #1e293b;
  color: #f1f5f9;
  font-size: 16px;
  line-height: 22px;
  white-space: pre-line;
}

.screen-off p::first-line {
  color: #94a3b8;
  font-size: 13px;
}

.control-panel {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 10px;
  width: 380px;
  max-height: 100%;
  overflow-y: auto;
}

.control-panel section {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 12px 14px;
  border-radius: 14px;
  background: #fff;
}

.control-panel :is(h2, p, ol, label) {
  width: 100%;
  margin: 0;
}

.control-panel h2 {
  color: #14748d;
  font:
    14px/20px IBMPlexSans_700Bold,
    sans-serif;
}

.control-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 28px;
}

.control-panel :is(select, input) {
  box-sizing: border-box;
  max-width: 200px;
  accent-color: #14748d;
  font: inherit;
}

.control-panel :is(select, input[type='number'], input[type='text']) {
  width: 200px;
  padding: 4px 8px;
  border: 0;
  border-radius: 8px;
  background: #f0ede8;
}

.control-panel button,
.control-panel ::file-selector-button {
  padding: 6px 12px;
  border: 0;
  border-radius: 15px;
  background: #e8f5f9;
  color: #14748d;
  font:
    13px/18px IBMPlexSans_600SemiBold,
    sans-serif;
  cursor: pointer;
}

.control-panel button:disabled {
  opacity: 0.5;
  cursor: progress;
}

.control-panel progress {
  width: 100%;
  accent-color: #14748d;
}

.sample-status {
  min-height: 40px;
  font-size: 14px;
  line-height: 20px;
}
