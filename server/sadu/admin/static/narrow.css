/* Tablets and phones. */

@media (width < 800px) {
  .shell {
    grid-template: auto 1fr / minmax(0, 1fr);
  }
  .shell main {
    gap: 20px;
    padding: 20px;
  }
  .sidebar {
    position: static;
    flex-direction: row;
    align-items: center;
    justify-content: space-between;
    height: auto;
    padding: 12px;
  }
}

@media (width < 600px) {
  h1.name {
    font-size: 1.25rem;
  }
  dialog .button {
    flex-grow: 1;
  }
  .card,
  .panel {
    padding: 16px;
  }
  .figures {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 16px;
  }
  .page-header .row {
    flex: 1;
    gap: 8px;
  }
  .page-header .button {
    flex-grow: 1;
    border-color: var(--foreground);
  }
  .items > li {
    flex-wrap: wrap;
    row-gap: 4px;
    padding-block: 8px;
  }
  .items > li > :first-child {
    flex-basis: 170px;
  }
  .items.departments > li > :first-child {
    flex-basis: 100%;
  }
  .account-count {
    text-align: start;
  }

  .table {
    margin-inline: 0;
  }
  table,
  tbody {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 8px;
    min-width: 0;
    overflow-wrap: anywhere;
  }
  thead {
    display: none;
  }
  .table tbody tr {
    display: grid;
    gap: 6px;
    padding: 12px;
    border-radius: 10px;
    background: var(--fill-subtle);
  }
  .table td {
    width: auto;
    height: auto;
    padding: 0;
  }
  td:empty {
    display: none;
  }
  td[data-label]::before {
    content: attr(data-label);
    margin-inline-end: 8px;
    color: var(--text-secondary);
    font-size: var(--label-size);
    font-weight: 600;
    text-transform: uppercase;
  }
  td .button {
    width: 100%;
  }
}
