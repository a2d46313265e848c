.button,
.chip {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-2);
  min-height: var(--control-height);
  padding: 0 var(--space-5);
  border-radius: var(--radius-round);
  background: var(--fill);
  font-weight: 600;
}

.button:enabled:hover,
.chip:hover {
  opacity: 0.85;
}

.button:enabled:active,
.chip:active {
  opacity: 0.7;
}

.button:disabled {
  opacity: 0.5;
}

.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}

.button.destructive {
  background: var(--error-container);
  color: var(--error);
}

.button.text {
  padding: 0 var(--space-2);
  background: none;
  color: var(--primary);
}

.button[aria-busy="true"]::before {
  content: "";
  width: 1em;
  height: 1em;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: var(--radius-round);
  animation: rotate 0.8s linear infinite;
}

@keyframes rotate {
  to {
    rotate: 1turn;
  }
}

.actions,
.chips,
.corrections {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-2);
}

.actions .button {
  flex: 1 1 160px;
}

.corrections {
  justify-content: space-around;
  margin-block: calc(-1 * var(--space-2));
}

.chip {
  padding: 0 var(--space-4);
  background: var(--surface);
}

.chip[aria-pressed="true"] {
  background: var(--text);
  color: var(--background);
}

.count {
  min-width: 22px;
  padding: 2px 6px;
  border-radius: var(--radius-round);
  background: var(--highlight);
  color: var(--on-highlight);
  font-size: var(--font-caption);
  text-align: center;
}

.field {
  display: grid;
  gap: var(--space-1);
}

.field label {
  color: var(--secondary-text);
  font-size: var(--font-caption);
  font-weight: 600;
}

.field input,
.search-field input {
  width: 100%;
  min-height: var(--control-height);
  padding: 0 var(--space-3);
  border-radius: var(--radius-input);
  background: var(--fill);
}

.field input[aria-invalid="true"] {
  outline: 2px solid var(--error);
}

.field-error {
  color: var(--error);
  font-size: var(--font-caption);
}

.search-field {
  position: relative;
}

.search-field .icon {
  position: absolute;
  top: var(--space-3);
  left: var(--space-3);
  color: var(--on-fill);
}

.search-field input {
  padding-left: var(--control-height);
}

.page > .search-field input {
  background: var(--surface);
}

/* Browsers draw it in their own accent colour. */
::-webkit-search-cancel-button {
  filter: grayscale(1);
}

::placeholder {
  color: var(--on-fill);
}
