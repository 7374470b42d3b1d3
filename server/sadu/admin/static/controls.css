/* Buttons, fields and the people picker. */

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  max-width: 100%;
  min-height: 44px;
  padding: 0 16px;
  border: 2px solid var(--foreground);
  border-radius: 10px;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  background: var(--fill-subtle);
}
.button:active {
  scale: 0.97;
}
.button.primary {
  background: var(--foreground);
  color: var(--background);
}
.button.primary:hover {
  opacity: 0.9;
}
.button.danger {
  border-color: var(--danger);
  color: var(--danger);
}
.button.quiet {
  padding-inline: 8px;
  border-color: transparent;
}
.button[aria-pressed='true'] {
  background: var(--fill-strong);
}
[aria-busy='true'] .button {
  opacity: 0.6;
  cursor: progress;
}
.button.block {
  width: 100%;
}
.preferences {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 4px;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
legend {
  margin-block-end: 4px;
  padding: 0;
}
.input {
  width: 100%;
  min-height: 44px;
  padding: 6px 12px;
  border: 2px solid var(--fill-strong);
  border-radius: 10px;
  background: var(--fill-subtle);
  background-clip: padding-box;
}
.input:focus-visible {
  border-color: var(--foreground);
  outline: none;
}
.input[aria-invalid='true'] {
  border-color: var(--danger);
}
.input::placeholder {
  color: var(--text-secondary);
}
.input:not([dir], select) {
  unicode-bidi: plaintext;
}
.input:not([lang]) {
  text-align: left;
}
[dir='rtl'] .input:not([lang]) {
  text-align: right;
}
textarea.input[lang] {
  height: 240px;
}
textarea.input {
  resize: vertical;
}
.drop-zone {
  position: relative;
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 32px 20px;
  border: 2px dashed var(--text-secondary);
  border-radius: 10px;
  background: var(--fill-subtle);
  font-weight: 600;
}
.drop-zone:hover,
.drop-zone:focus-within {
  border: 2px solid;
}
.drop-zone input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
.input[autocomplete='one-time-code'] {
  font:
    1.5rem/2 'JetBrains Mono',
    monospace;
  letter-spacing: 0.5em;
  text-align: center !important;
}
.select {
  position: relative;
}
.select select {
  padding-inline-end: 40px;
  text-overflow: ellipsis;
  appearance: none;
  cursor: pointer;
}
.select option {
  background: var(--background);
}
.select::after {
  content: '';
  position: absolute;
  inset: 10px 10px auto;
  margin-inline-start: auto;
  width: 24px;
  height: 24px;
  background: currentColor;
  mask: url('chevron.svg');
  pointer-events: none;
}
.field-error {
  color: var(--danger);
  font-size: var(--secondary-size);
  font-weight: 600;
}
.choice {
  display: flex;
  align-items: start;
  gap: 12px;
  min-height: 44px;
  padding-block: 8px;
  cursor: pointer;
}
.choice input {
  flex: none;
  width: 22px;
  height: 22px;
  padding: 3px;
  border: 2px solid;
  border-radius: 6px;
  appearance: none;
  cursor: pointer;
}
.choice [type='radio'] {
  border-radius: 50%;
}
.choice input:checked {
  background: currentColor content-box;
}
.choice .secondary {
  display: block;
}
.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
}
.filters .field {
  flex: 1 1 160px;
}
.filters .field:first-child {
  flex-grow: 2;
}

/* A grant form shows only the field of the chosen kind of grantee. */
form:not(:has([value='department']:checked)) .department-grantee,
form:not(:has([value='person']:checked)) .person-grantee {
  display: none;
}

.picker {
  position: relative;
}
.picker ol {
  max-height: 420px;
  overflow-y: auto;
  counter-reset: step;
}
.picker ol li {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 56px;
}
.picker ol li .person {
  flex: 1;
}
.picker[data-mode='ordered'] ol li::before {
  content: counter(step);
  counter-increment: step;
  min-width: 24px;
  font-weight: 600;
}
.picker[data-mode='ordered'] ol li:lang(ar)::before {
  content: counter(step, arabic-indic);
}
.picker:not([data-mode='ordered']) [data-move],
.picker li:first-child [data-move] {
  display: none;
}
.picker[data-mode='single']:has(ol li) [role='combobox'] {
  display: none;
}
.picker [role='listbox'] {
  position: absolute;
  z-index: 2;
  top: calc(100% + 4px);
  inset-inline-start: 0;
  width: max(100%, 232px);
  max-height: 340px;
  padding: 4px;
  overflow-y: auto;
  border: 2px solid;
  border-radius: 12px;
  background: var(--background);
}
.picker [role='option'] {
  padding: 6px 8px;
  border-radius: 8px;
  cursor: pointer;
}
.picker [role='option']:hover,
.picker [aria-selected='true'] {
  background: var(--fill-strong);
}
.picker[data-mode='single'] ol li {
  min-height: 44px;
}
.filters .field:has(.picker li) {
  flex-basis: 240px;
}
