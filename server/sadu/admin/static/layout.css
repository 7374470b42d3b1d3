/* The page frame and its grids. */

.shell {
  display: grid;
  grid-template-columns: 268px minmax(0, 1fr);
  min-height: 100vh;
}
.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 16px;
  height: 100vh;
  padding: 24px 16px 12px;
  overflow-y: auto;
  background: var(--fill-subtle);
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-inline: 8px;
  text-decoration: none;
}
.brand .display {
  display: block;
  font-size: 1rem;
}
.brand .display:lang(ar) {
  font-size: 1.375rem;
  line-height: 1.3;
}
/* The menu is a popover only in a narrow window. */
@media (width >= 800px) {
  #menu:not(:popover-open) {
    display: contents;
    color: inherit;
  }
  [popovertarget='menu'].button {
    display: none;
  }
}
#menu:popover-open {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: min(280px, 100% - 48px);
  height: 100dvh;
  margin-inline-start: auto;
  padding: 16px 16px 12px;
  border: 0;
  border-inline-start: 2px solid;
  background: var(--background);
  color: inherit;
}
#menu::backdrop {
  background: rgb(7 20 15 / 60%);
}
/* A tap outside the menu closes it, and must not press what is under the backdrop. */
.shell:has(:popover-open) :is(main, .brand) {
  pointer-events: none;
}
.sidebar nav {
  display: flex;
  flex: 1;
  flex-direction: column;
}
.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding-inline: 12px;
  border-radius: 10px;
  text-decoration: none;
}
.sidebar nav a:hover {
  background: var(--fill-subtle);
}
.sidebar nav a[aria-current] {
  background: var(--foreground);
  color: var(--background);
  font-weight: 600;
}
.sidebar nav .section-label {
  padding: 12px 12px 2px;
}
.shell main {
  display: flex;
  flex-direction: column;
  gap: 24px;
  width: 100%;
  max-width: 1280px;
  padding: 32px 40px 64px;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}
.page-header > :empty {
  display: none;
}
.page-header > :first-child {
  display: grid;
  flex: 1 1 320px;
  gap: 4px;
}
.breadcrumbs {
  align-items: baseline;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.breadcrumbs a {
  padding-block: 4px;
}
.standalone {
  display: grid;
  grid-template-rows: auto 1fr auto;
  min-height: 100vh;
}
.standalone main {
  display: grid;
  gap: 20px;
  place-self: center;
  width: min(420px, 100%);
  padding: 32px 20px;
}
.standalone .logo {
  width: 78px;
  height: 78px;
}
.standalone footer {
  display: flex;
  justify-content: center;
  padding: 20px;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}
.stack.wide {
  gap: 32px;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.row.wrap {
  flex-wrap: wrap;
}
.row.bottom {
  align-items: end;
}
.grow {
  flex: 1;
  min-width: 0;
}
.row.wrap > .grow {
  flex-basis: 160px;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  align-items: start;
  gap: 40px;
}
.field-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(260px, 100%), 1fr));
  align-items: start;
  gap: 16px 20px;
}
.field-pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 12px;
}
.narrow {
  max-width: 720px;
}

@media (width < 1100px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}
