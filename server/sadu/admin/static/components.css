/* Cards, tables, lists and messages. */

.card,
dialog {
  padding: 20px;
  border: 2px solid var(--foreground);
  border-radius: 12px;
  background: var(--background);
  box-shadow: calc(4px * var(--direction)) 4px 0 var(--foreground);
}
.panel {
  padding: 20px;
  border: 2px solid var(--fill-strong);
  border-radius: 12px;
}
dialog {
  width: min(440px, 100% - 40px);
  margin: auto;
  color: inherit;
}
dialog::backdrop {
  background: rgb(7 20 15 / 60%);
}
dialog .row {
  flex-wrap: wrap;
  justify-content: end;
}

.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 20px;
}
.figures > * {
  display: grid;
  align-content: space-between;
  gap: 12px;
  text-decoration: none;
}
.figures .display {
  font-size: 1.5rem;
}
a.card:hover {
  background: var(--fill-subtle);
}

.banner {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 10px;
  background: var(--fill-strong);
}
.banner.error {
  border: 2px solid;
  background: none;
  color: var(--danger);
}
.tag {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 2px 8px;
  border-radius: 6px;
  background: var(--fill-strong);
  font-size: var(--secondary-size);
  font-weight: 400;
  white-space: nowrap;
}
.tag.inverted {
  background: var(--foreground);
  color: var(--background);
}
.tag.danger {
  background: none;
  box-shadow: inset 0 0 0 1px;
  color: var(--danger);
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--fill-strong);
  font-size: 0.75rem;
  font-weight: 600;
}
.avatar.square {
  width: 40px;
  height: 40px;
  border-radius: 10px;
}
.avatar.inverted {
  background: var(--foreground);
  color: var(--background);
}
.person {
  display: flex;
  align-items: center;
  gap: 12px;
  min-width: 0;
  text-decoration: none;
}
.person strong,
.person .secondary {
  display: block;
  line-height: 1.45;
}
a.person:hover strong {
  text-decoration: underline;
  text-underline-offset: 4px;
}
.items > li {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding-block: 4px;
}
.items > li > :first-child {
  flex: 1;
}

.table {
  position: relative;
  margin-inline: -12px;
  overflow-x: auto;
}
table {
  width: 100%;
  min-width: 560px;
  border-spacing: 0;
  overflow-wrap: break-word;
}
th,
td {
  padding: 8px 12px;
  text-align: start;
}
tbody tr:nth-child(odd) {
  background: var(--fill-subtle);
}
td:first-child {
  border-start-start-radius: 10px;
  border-end-start-radius: 10px;
}
td:last-child {
  border-start-end-radius: 10px;
  border-end-end-radius: 10px;
}
td {
  height: 52px;
}
td.end {
  text-align: end;
}
.nowrap {
  white-space: nowrap;
}
.details {
  overflow-wrap: anywhere;
}
.pager {
  display: flex;
  justify-content: end;
  gap: 12px;
}

progress {
  width: 100%;
  min-width: 90px;
  height: 14px;
  border: 0;
  background: var(--fill-strong);
  appearance: none;
  mask: repeating-linear-gradient(to right, #000 0 8px, transparent 8px 10px);
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--foreground);
}
progress::-moz-progress-bar {
  background: var(--foreground);
}

.empty {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 48px 20px;
  text-align: center;
}
.empty > .icon {
  width: 72px;
  height: 72px;
}
.empty p {
  max-width: 420px;
}
.announcement {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
.announcement p[lang] {
  max-height: 15em;
  overflow-y: auto;
  white-space: pre-line;
}
.announcement progress {
  max-width: 240px;
}
.secret {
  padding: 16px;
  border-radius: 10px;
  background: var(--fill-subtle);
  font:
    600 1.5rem 'JetBrains Mono',
    monospace;
  text-align: center;
  user-select: all;
}
.account-count {
  flex: 0 0 130px;
  text-align: end;
}
a.account-count {
  padding-block: 12px;
}
td.bar {
  width: 40%;
}
.details .secondary {
  display: flex;
  flex-wrap: wrap;
  column-gap: 16px;
}
