/* The colours, type and radii are those of the app's theme. */
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 500;
  font-display: swap;
  src: url('PlusJakartaSans-Medium.ttf');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 800;
  font-display: swap;
  src: url('PlusJakartaSans-ExtraBold.ttf');
}

:root {
  --background: #f8fafc;
  --surface: #ffffff;
  --surface-muted: #f1f5f9;
  --border: #e2e8f0;
  --text: #0f172a;
  --text-secondary: #475569;
  --text-muted: #5b6b82;
  --accent: #ffb800;
  --on-accent: #0f172a;
  --amber: #8a5300;
  --amber-fill: #fff4d6;
  --blue: #1d4ed8;
  --blue-fill: #e6f0ff;
  --green: #166534;
  --green-fill: #dcfce7;
  --red: #b91c1c;
  --red-fill: #fee8e8;
  --slate: #475569;
  --slate-fill: #e9eef4;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1220;
    --surface: #162033;
    --surface-muted: #1e293b;
    --border: #2b3850;
    --text: #f1f5f9;
    --text-secondary: #cbd5e1;
    --text-muted: #9aa9bf;
    --amber: #ffcb47;
    --amber-fill: #3a2c08;
    --blue: #93c5fd;
    --blue-fill: #172a4d;
    --green: #86efac;
    --green-fill: #123524;
    --red: #fca5a5;
    --red-fill: #451a1e;
    --slate: #cbd5e1;
    --slate-fill: #263247;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 46rem;
  margin: 0 auto;
  padding: 0 16px;
  background: var(--background);
  color: var(--text-secondary);
  font:
    500 1.0625rem/1.6 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
strong {
  color: var(--text);
  font-weight: 800;
}

h1 {
  font-size: clamp(1.75rem, 5vw, 2.25rem);
  line-height: 1.2;
  letter-spacing: -0.01em;
}

h2 {
  display: flex;
  gap: 12px;
  margin-top: 8px;
  font-size: 1.0625rem;
  line-height: 1.35;
}

h2::before {
  flex: 0 0 4px;
  border-radius: 2px;
  background: var(--accent);
  content: '';
}

a {
  color: var(--amber);
  font-weight: 800;
  text-underline-offset: 3px;
}

a:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 2px;
}

.masthead {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px 0;
  color: var(--text);
  font-size: 1.375rem;
  font-weight: 800;
}

.masthead img {
  border-radius: 12px;
}

.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.cover {
  display: block;
  width: 100%;
  height: auto;
  max-height: 32rem;
  background: var(--surface-muted);
  object-fit: contain;
}

.content,
.text {
  display: grid;
  gap: 16px;
}

.content {
  padding: clamp(16px, 5vw, 32px);
}

.text ul,
.text ol {
  padding-left: 1.6em;
}

.meta {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  color: var(--text-muted);
  font-size: 0.9375rem;
}

.badge {
  padding: 2px 8px;
  border-radius: 8px;
  font-size: 0.8125rem;
  font-weight: 800;
}

.notice {
  padding: 12px 16px;
  border-radius: 12px;
}

.amber {
  background: var(--amber-fill);
  color: var(--amber);
}

.blue {
  background: var(--blue-fill);
  color: var(--blue);
}

.green {
  background: var(--green-fill);
  color: var(--green);
}

.red {
  background: var(--red-fill);
  color: var(--red);
}

.slate {
  background: var(--slate-fill);
  color: var(--slate);
}

.gallery {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(8rem, 1fr));
  gap: 8px;
}

.gallery img {
  display: block;
  width: 100%;
  height: auto;
  aspect-ratio: 4 / 3;
  border-radius: 12px;
  background: var(--surface-muted);
  object-fit: cover;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 16px;
  line-height: 1.35;
  text-decoration: none;
}

.row:hover {
  background: var(--surface-muted);
}

.row small {
  display: block;
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 500;
}

.symbol {
  display: grid;
  flex: none;
  place-items: center;
  width: 3rem;
  height: 3rem;
  border-radius: 50%;
  font-size: 0.8125rem;
  font-weight: 800;
}

.empty {
  justify-items: center;
  padding-block: 48px;
  text-align: center;
}

.empty .symbol {
  width: 6rem;
  height: 6rem;
  font-size: 2.5rem;
}

.app {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 24px;
  margin-top: 24px;
  font-size: 0.9375rem;
}

.app p {
  flex: 100 1 18rem;
}

.button {
  display: grid;
  flex: 1 1 auto;
  place-items: center;
  min-height: 52px;
  padding: 8px 24px;
  border-radius: 14px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 1.0625rem;
  text-align: center;
  text-decoration: none;
}

.button:hover {
  filter: brightness(0.95);
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 24px;
  padding: 24px 0;
}

footer a {
  padding: 12px 0;
  color: var(--text-muted);
  font-size: 0.9375rem;
  font-weight: 500;
}
