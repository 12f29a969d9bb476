/* A header above the page on a narrow screen, and a column beside it on a wide one. */
.sidebar {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  padding: 12px;
}
.sidebar-brand .caption {
  display: none;
}
.sidebar-account {
  display: flex;
  order: 2;
  width: 100%;
  align-items: center;
  justify-content: space-between;
  margin-bottom: -8px;
  padding-left: 12px;
  border-top: 1px solid var(--divider);
}

.menu {
  display: flex;
  flex-wrap: wrap;
  order: 1;
  width: 100%;
}
.menu a {
  display: flex;
  flex: 1 0 auto;
  gap: 8px;
  align-items: center;
  min-width: 40%;
  max-width: 100%;
  min-height: 48px;
  padding: 4px 12px;
  border-radius: 16px;
  color: var(--text-secondary);
  line-height: 1.25;
  text-decoration: none;
  transition: background 120ms;
}
.menu a:hover {
  background: var(--surface-variant);
}
.menu a[aria-current='true'] {
  background: var(--primary-container);
  color: var(--primary);
}
.menu .badge {
  flex: none;
  padding-inline: 8px;
}

@media (max-width: 30rem) {
  .menu a {
    flex: 1 1 8rem;
    padding-inline: 8px;
    font-size: 0.875rem;
  }
}

@media (min-width: 48rem) {
  .menu a {
    min-width: 0;
  }
}

@media (min-width: 80rem) {
  .sidebar {
    position: sticky;
    top: 16px;
    flex-flow: column nowrap;
    gap: 16px;
    align-items: stretch;
    height: calc(100vh - 32px);
    padding-block: 24px 20px;
    overflow-y: auto;
  }
  .sidebar-brand {
    padding-inline: 8px;
  }
  .sidebar-brand .caption {
    display: block;
    margin: -4px 0 0 44px;
  }
  .menu {
    display: grid;
    order: 0;
    gap: 4px;
    margin-bottom: auto;
  }
  .menu-label {
    flex: 1;
  }
  .sidebar-account {
    padding-top: 12px;
  }
  .sidebar-account .caption {
    display: block;
  }
}
