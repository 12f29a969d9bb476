import type { ChangeTopic, Database } from '../database/Database';
import type { Unsubscribe } from '../device';
import { EMPTY_ROUTE_GEOMETRY, loadRouteGeometry, type RouteGeometry } from './routeGeometry';
import { RouteQuery, type RouteQueryDependencies } from './RouteQuery';
import { EMPTY_ROUTE_SUMMARY, loadRouteSummary, type RouteSummary } from './routeSummary';

export interface RouteStoreDependencies extends RouteQueryDependencies {
  database: Database;
}

/** The screens' view of stored routes. Equal arguments return the same query instance. */
export class RouteStore {
  private readonly summaryQueries = new Map<string, RouteQuery<RouteSummary>>();
  private readonly geometryQueries = new Map<string, RouteQuery<RouteGeometry>>();
  private readonly unsubscribeFromAppState: Unsubscribe;

  constructor(private readonly dependencies: RouteStoreDependencies) {
    dependencies.database.events.on('change', this.handleChange);
    this.unsubscribeFromAppState = dependencies.appState.subscribe(() => {
      this.listQueries().forEach(query => void query.loadIfStale());
    });
  }

  /** Days and totals, without geometry. */
  getSummaryQuery(projectId: string): RouteQuery<RouteSummary> {
    return this.getQuery(this.summaryQueries, projectId, EMPTY_ROUTE_SUMMARY, previous =>
      loadRouteSummary(this.dependencies.database, projectId, previous),
    );
  }

  /** The lines of `localDate`, or of all days if it is null. */
  getGeometryQuery(projectId: string, localDate: string | null): RouteQuery<RouteGeometry> {
    const key = `${projectId}/${localDate}`;
    return this.getQuery(this.geometryQueries, key, EMPTY_ROUTE_GEOMETRY, previous =>
      loadRouteGeometry(this.dependencies.database, { projectId, localDate }, previous),
    );
  }

  dispose(): void {
    this.dependencies.database.events.off('change', this.handleChange);
    this.unsubscribeFromAppState();
  }

  private readonly handleChange = (topics: ReadonlySet<ChangeTopic>): void => {
    if (topics.has('track')) this.listQueries().forEach(query => query.invalidate());
  };

  private listQueries(): (RouteQuery<RouteSummary> | RouteQuery<RouteGeometry>)[] {
    return [...this.summaryQueries.values(), ...this.geometryQueries.values()];
  }

  private getQuery<Data>(
    queries: Map<string, RouteQuery<Data>>,
    key: string,
    emptyData: Data,
    loadData: (previous: Data) => Promise<Data>,
  ): RouteQuery<Data> {
    const query = queries.get(key) ?? new RouteQuery(this.dependencies, emptyData, loadData);
    queries.set(key, query);
    return query;
  }
}
