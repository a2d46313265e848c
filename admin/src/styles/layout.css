.stack,
.stack-tight,
.page {
  display: flex;
  flex-direction: column;
  gap: var(--space-4);
  min-width: 0;
  overflow-wrap: anywhere;
}

.stack-tight {
  gap: var(--space-1);
}

.card {
  border-radius: var(--radius-card);
  background: var(--surface);
}

.padded {
  padding: var(--space-5);
}

.sign-in {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: var(--space-4);
  background: var(--brand);
}

.sign-in .card {
  width: min(400px, 100%);
  padding: var(--space-6);
}

.brand {
  display: flex;
  align-items: center;
  gap: var(--space-3);
  line-height: 1;
}

.brand img {
  width: var(--control-height);
  border-radius: var(--radius-input);
  background: var(--brand);
}

.brand strong {
  font-size: var(--font-heading);
  font-weight: 700;
}

.workspace {
  display: grid;
  grid-template-columns: 240px minmax(0, 1fr);
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: var(--space-5);
  height: 100vh;
  padding: var(--space-6) var(--space-4) var(--space-4);
  background: var(--surface);
}

.sidebar nav {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-1);
}

.sidebar a {
  display: flex;
  align-items: center;
  gap: var(--space-3);
  min-height: var(--control-height);
  padding: 0 var(--space-3);
  border-radius: var(--radius-input);
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}

.sidebar a:hover {
  background: var(--fill);
}

.sidebar a[aria-current] {
  background: var(--primary-container);
  color: var(--primary);
}

.sidebar .count {
  margin-left: auto;
}

.sidebar footer {
  display: grid;
  gap: var(--space-2);
  text-align: center;
  overflow-wrap: anywhere;
}

.page {
  max-width: 1200px;
  padding: var(--space-5) var(--space-6) var(--space-6);
}

.queue {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  align-items: start;
  gap: var(--space-4);
}

.queue > section {
  position: sticky;
  top: var(--space-4);
}

dialog {
  width: min(540px, 100vw - var(--space-6));
  margin: auto;
  padding: var(--space-5);
  border: 0;
  border-radius: var(--radius-card);
  background: var(--surface);
  color: inherit;
}

dialog::backdrop {
  background: var(--scrim);
}

@media (max-width: 960px) {
  .workspace,
  .queue {
    grid-template-columns: minmax(0, 1fr);
  }

  .sidebar {
    position: static;
    flex-flow: row wrap;
    justify-content: space-between;
    gap: var(--space-3);
    height: auto;
    padding: var(--space-4);
  }

  .sidebar nav {
    flex: 1 0 100%;
    flex-flow: row wrap;
    order: 1;
  }

  .sidebar footer .caption,
  .sidebar nav .icon {
    display: none;
  }

  .page,
  .padded {
    padding: var(--space-4);
  }

  .queue .rows {
    max-height: 40vh;
    overflow-y: auto;
  }
}

@media (max-width: 600px) {
  .sidebar {
    padding-bottom: var(--space-2);
  }

  .sidebar nav {
    flex-wrap: nowrap;
  }

  .sidebar a {
    position: relative;
    flex: 1;
    flex-direction: column;
    gap: var(--space-1);
    padding: var(--space-2) 0;
    font-size: var(--font-caption);
  }

  .sidebar nav .icon {
    display: block;
  }

  .sidebar .count {
    position: absolute;
    top: 0;
    left: calc(50% + var(--space-2));
    padding-block: 0;
  }
}
