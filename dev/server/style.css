:root {
  color-scheme: dark;
  --background: #12100e;
  --surface: #1e1a17;
  --text: #f3ede4;
  --muted: #b3a99b;
  --accent: #ffb347;
}

body {
  max-width: 64rem;
  margin: 0 auto;
  padding: 0 1.25rem 3rem;
  background: var(--background);
  color: var(--text);
  font:
    1.0625rem/1.6 Georgia,
    serif;
}

body > header {
  display: flex;
  flex-wrap: wrap;
  gap: 0 1.25rem;
  align-items: baseline;
  margin-bottom: 2rem;
  padding: 1.25rem 0;
  border-bottom: 3px double var(--muted);
}

body > header a:first-child {
  margin-right: auto;
  color: var(--text);
  font-size: 1.75rem;
  font-weight: 900;
  text-decoration: none;
  text-transform: uppercase;
}

header,
h1,
h2,
small {
  font-family: system-ui, sans-serif;
  line-height: 1.2;
}

h1,
h2 {
  margin: 0.5em 0;
}

a {
  color: var(--accent);
}

small,
figcaption,
footer {
  color: var(--muted);
  font-size: 0.875rem;
}

footer {
  margin-top: 3rem;
}

img {
  display: block;
  width: 100%;
  height: auto;
  margin-bottom: 0.75rem;
  aspect-ratio: 16 / 10;
  object-fit: cover;
}

figure {
  margin: 1.5rem 0;
}

blockquote {
  margin: 1.5rem 0;
  padding-left: 1.25rem;
  border-left: 3px solid var(--accent);
  font-size: 1.25rem;
  font-style: italic;
}

pre {
  font: inherit;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.column {
  max-width: 42rem;
  margin: 0 auto;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(17rem, 1fr));
  gap: 1.5rem;
}

.grid a {
  color: inherit;
  text-decoration: none;
}

.grid a:hover h2 {
  color: var(--accent);
}

.message {
  margin: 1rem 0;
  padding: 1rem 1.25rem 0.25rem;
  background: var(--surface);
}
