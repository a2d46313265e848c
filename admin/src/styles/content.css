.rows {
  overflow: hidden;
}

.rows > li + li,
tbody tr {
  border-top: 1px solid var(--separator);
}

.outlined {
  border: 1px solid var(--separator);
  border-radius: var(--radius-input);
}

.scrollable {
  max-height: 240px;
  overflow-y: auto;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-1) var(--space-3);
  width: 100%;
  min-height: var(--control-height);
  padding: var(--space-3) var(--space-4);
  outline-offset: -2px;
  text-align: left;
}

.row > :first-child {
  flex: 1 1 160px;
}

.trailing {
  align-items: end;
}

button.row:hover {
  background: var(--fill);
}

button.row[aria-current="true"] {
  background: var(--primary-container);
}

button.row:is(:hover, [aria-current="true"]) .caption {
  color: var(--on-fill);
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: var(--space-3) var(--space-4);
  text-align: left;
}

td.caption {
  white-space: nowrap;
}

th,
.figures dt {
  color: var(--secondary-text);
  font-size: var(--font-caption);
  font-weight: 600;
}

.badge {
  padding: var(--space-1) var(--space-3);
  border-radius: var(--radius-round);
  background: var(--fill);
  color: var(--on-fill);
  font-size: var(--font-caption);
  font-weight: 600;
  white-space: nowrap;
}

.banner {
  padding: var(--space-3) var(--space-4);
  border-radius: var(--radius-input);
}

.checkbox {
  display: flex;
  align-items: center;
  gap: var(--space-3);
  font-weight: 600;

  input {
    flex: none;
    width: 20px;
    height: 20px;
    accent-color: var(--warning);
  }
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: var(--space-3);
  padding: var(--space-6) 0;
  text-align: center;
}

.page > .empty-state {
  margin-top: var(--space-6);
}

.empty-state-icon {
  display: flex;
  padding: var(--space-5);
  border-radius: var(--radius-round);
}

.empty-state-icon .icon {
  scale: 1.6;
}

.positive,
.empty-state-icon {
  background: var(--primary-container);
  color: var(--primary);
}

.warning {
  background: var(--warning-container);
  color: var(--warning);
}

.error {
  background: var(--error-container);
  color: var(--error);
}

.skeleton {
  display: grid;
  gap: var(--space-2);
}

.skeleton span {
  height: 64px;
  border-radius: var(--radius-input);
  background: var(--fill);
  animation: pulse 0.9s alternate infinite;
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}

.notice {
  position: fixed;
  top: var(--space-5);
  right: var(--space-4);
  display: flex;
  align-items: center;
  gap: var(--space-2);
  margin-left: var(--space-4);
  padding: var(--space-3) var(--space-4);
  border-radius: var(--radius-card);
  background: var(--text);
  color: var(--background);
  font-weight: 600;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: var(--space-3) var(--space-5);
  padding: var(--space-4);
  border: 1px solid var(--separator);
  border-radius: var(--radius-input);
}

.figures dd:not(.caption) {
  font-size: var(--font-heading);
  font-variant-numeric: tabular-nums;
  font-weight: 700;
}

.chart {
  width: 100%;
  fill: none;

  text {
    fill: var(--secondary-text);
    font-size: var(--font-caption);
  }

  .grid-line {
    stroke: var(--separator);
  }

  .series-line {
    stroke: var(--primary);
    stroke-width: 2;
    stroke-linejoin: round;
  }

  .series-point {
    fill: var(--primary);
  }

  .marker {
    fill: var(--highlight);
    stroke: var(--on-highlight);
    stroke-width: 2;
  }

  .marker-label {
    fill: var(--text);
    stroke: var(--surface);
    stroke-width: 4;
    paint-order: stroke;
    font-weight: 600;
  }

  .saved-location {
    stroke: var(--secondary-text);
    stroke-width: 1.5;
  }
}

.pin-diagram {
  border-radius: var(--radius-input);
  background: var(--background);
  cursor: crosshair;
}

@media (max-width: 960px) {
  .notice {
    top: auto;
    bottom: var(--space-4);
  }
}

@media (max-width: 600px) {
  thead {
    display: none;
  }

  tbody tr {
    display: grid;
    gap: var(--space-2);
    padding: var(--space-3) var(--space-4);
  }

  tbody tr:first-child {
    border-top: 0;
  }

  td {
    padding: 0;
  }
}
