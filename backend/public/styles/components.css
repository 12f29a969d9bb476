.card {
  padding: clamp(16px, 5vw, 24px);
  border-radius: 22px;
  background: var(--surface);
  box-shadow: var(--card-shadow);
}

/* A tone sets the two colors of a notice, badge, tile or tonal button. */
.tone-neutral {
  --tone: var(--text-secondary);
  --tone-container: var(--divider);
}
.tone-success,
.status-active,
.status-recording,
.status-done {
  --tone: var(--primary);
  --tone-container: var(--primary-container);
}
.tone-warning,
.status-pending,
.status-paused,
.status-sent {
  --tone: var(--warning);
  --tone-container: var(--warning-container);
}
.tone-error,
.status-disabled {
  --tone: var(--error);
  --tone-container: var(--error-container);
}

.notice,
.badge,
.icon-tile {
  background: var(--tone-container);
  color: var(--tone);
}
.notice {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 16px;
}
.notice .icon {
  margin-top: 1px;
}
.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 999px;
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}
.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 16px;
}
.icon-tile .icon {
  width: 28px;
  height: 28px;
}
.status-message {
  display: grid;
  gap: 12px;
  justify-items: center;
  padding-block: 24px;
  text-align: center;
}

.button {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: 24px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  transition:
    filter 120ms,
    transform 120ms;
}
.button:hover {
  filter: brightness(0.95);
}
.button:active {
  transform: scale(0.98);
}
.submitting .button[type='submit'] {
  opacity: 0.7;
  cursor: progress;
}
.button.tonal {
  background: var(--tone-container);
  color: var(--tone);
}
.button.outlined {
  border-color: var(--input-border);
  background: var(--surface);
  color: var(--text-primary);
}
.button.destructive {
  background: var(--error);
  color: var(--surface);
}
.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  padding: 0;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--text-secondary);
  cursor: pointer;
}
.icon-button:hover,
.icon-button[aria-pressed='true'] {
  color: var(--primary);
}

.language-switch {
  display: inline-flex;
  border-radius: 999px;
  background: var(--surface-variant);
  box-shadow: inset 0 0 0 1px var(--divider);
}
.language-switch a {
  display: grid;
  flex: auto;
  place-items: center;
  min-height: 48px;
  padding-inline: 14px;
  border: 4px solid transparent;
  border-radius: 999px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  text-decoration: none;
}
.language-switch a[aria-current='true'] {
  background: var(--primary) padding-box;
  color: var(--on-primary);
}
