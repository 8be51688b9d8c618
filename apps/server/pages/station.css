:root {
  color-scheme: light dark;
  --page: #f1f5f9;
  --card: #ffffff;
  --edge: #94a3b8;
  --text: #0f172a;
  --brand: #1e40af;
  --tonal: #dbeafe;
  --bad: #b91c1c;
  --bad-tint: #fee2e2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0f172a;
    --card: #1e293b;
    --edge: #64748b;
    --text: #f1f5f9;
    --brand: #60a5fa;
    --tonal: #1e3a5f;
    --bad: #fecaca;
    --bad-tint: #7f1d1d;
  }
}

[hidden],
#notice:empty {
  display: none !important;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    1.1rem/1.35 system-ui,
    sans-serif;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 4px 16px;
  background: var(--card);
}

h1 {
  margin: 0;
  font-size: 1.4rem;
  overflow-wrap: anywhere;
}

main,
form,
section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}

main {
  max-width: 560px;
  margin: auto;
  padding: 16px;
}

label {
  font-weight: 600;
}

input,
select,
button {
  box-sizing: border-box;
  min-height: 56px;
  padding: 8px 16px;
  border: 1px solid var(--edge);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font: inherit;
}

input {
  font-size: 1.6rem;
  letter-spacing: 0.08em;
  text-align: center;
}

button {
  border: 0;
  background: var(--brand);
  color: var(--card);
  font-weight: 600;
  touch-action: manipulation;
}

button:active {
  opacity: 0.6;
}

.tonal,
#notice {
  background: var(--tonal);
  color: var(--brand);
}

.quiet {
  background: none;
  color: var(--brand);
}

.danger {
  background: var(--bad-tint);
  color: var(--bad);
}

#notice {
  margin: 0;
  padding: 16px;
  border-radius: 12px;
  font-weight: 600;
  text-align: center;
}

#keys {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
}

#keys button {
  background: var(--card);
  color: var(--text);
  font-size: 1.5rem;
}

iframe {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border: 0;
  border-radius: 16px;
}
