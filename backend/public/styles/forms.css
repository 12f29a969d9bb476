.field {
  display: grid;
  gap: 6px;
  align-content: start;
}
.field label {
  font-size: 0.875rem;
  font-weight: 600;
}
.field-error {
  color: var(--error);
  font-size: 0.8125rem;
}

/* iOS zooms the page when a field with text under 16 px receives focus. */
.input {
  width: 100%;
  min-height: 48px;
  padding: 8px 14px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1rem;
  text-overflow: ellipsis;
}
.input[aria-invalid='true'] {
  border-color: var(--error);
  box-shadow: 0 0 0 1px var(--error);
}
.input:focus-visible {
  outline-offset: -1px;
}
.input[aria-invalid='true']:focus-visible {
  outline: 3px solid var(--error);
}
select.input {
  padding-right: 36px;
  background: var(--surface) url('../chevron-down.svg') right 10px center / 20px no-repeat;
  appearance: none;
}

/* The native control's text is in the browser's language, so a transparent one covers this text. */
.file-picker {
  position: relative;
  display: flex;
  gap: 8px;
  align-items: center;
  border-style: dashed;
  background: var(--surface-variant);
  color: var(--primary);
  font-weight: 600;
}
.file-picker input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.file-picker:focus-within {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}
.file-picker:has([aria-invalid='true']) {
  border-color: var(--error);
  outline-color: var(--error);
}

.input-group {
  position: relative;
}
.input-group .input {
  padding-right: 48px;
}
.input-group .icon-button {
  position: absolute;
  top: 0;
  right: 0;
}
.checkbox {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--surface-variant);
  cursor: pointer;
}
.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--error);
}
