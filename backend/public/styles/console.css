.console {
  display: grid;
  gap: 16px;
  max-width: 90rem;
  margin-inline: auto;
  padding: 16px;
}
.narrow {
  max-width: 46rem;
}
.skip-link {
  position: fixed;
  z-index: 1;
  top: 8px;
  left: 8px;
}
.skip-link:not(:focus) {
  opacity: 0;
  transform: translateY(-200%);
}

.page-heading,
.setting {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 24px;
  align-items: center;
}
.page-heading {
  align-items: end;
}
.page-heading > :first-child,
.setting > :first-child {
  flex: 1 1 18rem;
}
.setting + .setting,
.document-form {
  padding-top: 16px;
  border-top: 1px solid var(--divider);
}
.setting + .setting {
  margin-top: 16px;
}
.back-link {
  display: flex;
  gap: 4px;
  align-items: center;
  justify-self: start;
  max-width: 100%;
  min-height: 48px;
  margin: -8px 0 -8px -6px;
  text-decoration: none;
}
.back-link span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 8px;
  align-items: end;
}
.filters .field {
  flex: 1 1 9.5rem;
  max-width: 22rem;
}
.inline-form {
  display: inline-flex;
  gap: 8px;
}
.inline-form .input {
  width: auto;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 20rem), 1fr));
  gap: 16px;
}

.facts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 8.5rem), 1fr));
  gap: 16px;
}
.facts dt {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.facts dd {
  font-size: 1rem;
  font-weight: 600;
}
.facts time {
  font-variant-numeric: normal;
}

.document {
  display: flex;
  gap: 12px;
  align-items: center;
}
.document > .stack {
  flex: 1;
}
.document .badge {
  white-space: normal;
}

.category-counts div {
  display: flex;
  gap: 12px;
  justify-content: space-between;
  padding-block: 10px;
}
.category-counts div + div {
  border-top: 1px solid var(--divider);
}
.category-counts dd {
  font-weight: 600;
}

@media (max-width: 30rem) {
  .facts dd {
    font-size: 0.9375rem;
  }
  .document .icon-tile {
    display: none;
  }
}

@media (min-width: 80rem) {
  .console {
    grid-template-columns: 16rem minmax(0, 1fr);
    gap: 24px;
  }
  .console main {
    padding: 16px 8px 16px 0;
  }
}
