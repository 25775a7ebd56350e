/* The colours and shapes are those of LOOK.md. */
:root {
  color-scheme: light dark;
  --background: #f7f7f7;
  --card: #ffffff;
  --separator: #e8e8e8;
  --text: #111111;
  --text-secondary: #666666;
  --accent: #cc2840;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #150e19;
    --card: #231a29;
    --separator: #382d40;
    --text: #f6f1f7;
    --text-secondary: #b5aabb;
    --accent: #ff8fa0;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.55 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.column {
  position: relative;
  max-width: 42rem;
  margin-inline: auto;
  padding-inline: 1rem;
}

header {
  position: relative;
  padding-block: 1rem 3.5rem;
  background: linear-gradient(135deg, #cc2840, #8a2387);
  color: #ffffff;
}

header .column {
  padding-inline: 1.5rem;
}

.lattice {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0.16;
  mask-image: linear-gradient(#000000, transparent 80%);
}

.brand {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
}

.brand strong {
  flex: auto;
  font-size: 1.375rem;
}

.brand a {
  padding: 0.625rem 1rem;
  border-radius: 2rem;
  background: rgb(27 16 32 / 30%);
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}

h1 {
  margin-block: 2rem 0.75rem;
  font-size: 2rem;
  line-height: 1.15;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.125rem;
  line-height: 1.3;
}

main.column {
  display: grid;
  gap: 1rem;
  margin-top: -1.75rem;
}

.card {
  padding-inline: 1.25rem;
  border-radius: 1.5rem;
  background: var(--card);
}

section,
nav {
  display: grid;
  gap: 0.5rem;
  padding-block: 1.25rem;
}

section:not(.card) + section {
  border-top: 1px solid var(--separator);
}

main p,
main li,
footer {
  color: var(--text-secondary);
}

main strong {
  color: var(--text);
}

ul {
  display: grid;
  gap: 0.5rem;
  padding-inline-start: 1.125rem;
}

li::marker,
nav a {
  color: var(--accent);
}

nav {
  gap: 0;
}

nav a {
  padding-block: 0.625rem;
  text-underline-offset: 0.2em;
}

.mail {
  margin-top: 0.5rem;
  padding: 0.625rem 1rem;
  border-radius: 1rem;
  background: #cc2840;
  color: #ffffff;
  text-align: center;
  text-decoration: none;
}

a:active {
  opacity: 0.7;
}

footer {
  padding: 1.5rem 1rem 2.5rem;
  font-size: 0.875rem;
  text-align: center;
}
