table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 12px 8px;
  text-align: left;
}
tr > :first-child {
  padding-left: 0;
}
tr > :last-child {
  padding-right: 0;
}
thead th {
  padding-block: 0 8px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
  vertical-align: bottom;
}
tbody tr {
  border-top: 1px solid var(--divider);
}
tbody th {
  font-size: 1rem;
  font-weight: 600;
}
tbody th a {
  color: inherit;
  text-decoration-color: var(--input-border);
}
tbody th a:hover {
  color: var(--primary);
}

/* Text that users entered may have no space at which to wrap. */
tbody th,
.free-text {
  overflow-wrap: anywhere;
}
.number {
  font-variant-numeric: tabular-nums;
  text-align: right;
}
.single-line,
.row-actions {
  white-space: nowrap;
}
.row-actions {
  text-align: right;
}

.day-table tbody :is(th, td) {
  padding-block: 10px;
  font-size: inherit;
  font-weight: 400;
}
.day-table th {
  white-space: nowrap;
}
.bar-cell {
  width: 100%;
}
.bar-cell div {
  display: flex;
  flex-wrap: wrap-reverse;
  gap: 0 8px;
  align-items: center;
  justify-content: end;
}
.bar-cell svg {
  flex: 1 1 3rem;
  width: 0;
  height: 10px;
  fill: var(--route-line);
}
.bar-cell span {
  min-width: 4.5rem;
  font-weight: 600;
  white-space: nowrap;
}

@media (min-width: 56rem) {
  .responsive-table tbody th {
    width: 30%;
  }
  .free-text {
    min-width: 7rem;
  }
  .email-cell {
    min-width: 13rem;
  }
}

/* Each row becomes a list of label and value pairs. */
@media not all and (min-width: 56rem) {
  .responsive-table,
  .responsive-table :is(tbody, tr, th) {
    display: block;
  }
  .responsive-table thead {
    display: none;
  }
  .responsive-table tr {
    padding-block: 12px;
  }
  .responsive-table tr:first-child {
    padding-top: 0;
    border-top: 0;
  }
  .responsive-table tr:last-child {
    padding-bottom: 0;
  }
  .responsive-table :is(th, td) {
    padding: 4px 0;
  }
  .responsive-table td {
    display: flex;
    flex-wrap: wrap;
    gap: 0 16px;
    align-items: baseline;
    justify-content: end;
    text-align: right;
  }
  .responsive-table td[data-label]::before {
    content: attr(data-label);
    margin-right: auto;
    color: var(--text-secondary);
    font-size: 0.8125rem;
  }
  .responsive-table .row-actions > *,
  .responsive-table .inline-form > * {
    flex: 1;
  }
}
