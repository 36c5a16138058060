@import '@fontsource/ibm-plex-sans/latin-400.css';
@import '@fontsource/ibm-plex-sans/latin-600.css';
@import '@fontsource/ibm-plex-sans/latin-700.css';
@import 'leaflet/dist/leaflet.css';
@import './map.css';
@import './panel.css';

:root {
  color-scheme: light dark;
  --header: linear-gradient(90deg, #4db8d8, #e8dcc8);
  --primary: linear-gradient(90deg, #14748d, #126b6b);
  --on-header: #12333d;
  --page: #f5f3f0;
  --card: #fff;
  --inset: #f0ede8;
  --hairline: #e8e4df;
  --text: #2a2a2a;
  --secondary-text: #666;
  --action: #14748d;
  --success: #25794f;
  --warning: #7a5c1a;
  --warning-tint: #f9f3e3;
  --danger: #b3323f;
  --danger-tint: #fbeeef;
  --floating-shadow: 0 3px 10px #0000002e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --header: linear-gradient(90deg, #14506a, #1e293b);
    --on-header: #f8fafc;
    --page: #0b1120;
    --card: #0f172a;
    --inset: #1e293b;
    --hairline: #334155;
    --text: #f8fafc;
    --secondary-text: #94a3b8;
    --action: #4db8d8;
    --success: #5cc795;
    --warning: #e5d5a0;
    --warning-tint: #252931;
    --danger: #f08a94;
    --danger-tint: #2a2537;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  min-height: 100dvh;
  background: var(--page);
  color: var(--text);
  font:
    1rem / 1.4 'IBM Plex Sans',
    system-ui,
    sans-serif;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 16px;
  background: var(--header);
  color: var(--on-header);
}

h1,
h2 {
  font-size: clamp(1.125rem, 5.7vw, 1.375rem);
  line-height: 1.3;
  letter-spacing: -0.3px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 6px;
  font-size: 0.875rem;
  font-weight: 700;
}

main {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
}

button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 48px;
  min-height: 48px;
  border: 0;
  border-radius: 24px;
  font: inherit;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

button svg {
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
}
