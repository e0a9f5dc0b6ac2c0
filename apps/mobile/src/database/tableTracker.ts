import {
  OperationNodeTransformer,
  type KyselyPlugin,
  type RootOperationNode,
  type TableNode,
} from 'kysely';

class TableCollector extends OperationNodeTransformer {
  readonly tables = new Set<string>();

  protected override transformTable(node: TableNode): TableNode {
    this.tables.add(node.table.identifier.name);
    return node;
  }
}

export interface TableTracker extends KyselyPlugin {
  tables: ReadonlySet<string>;
}

/** Records the tables named by the queries for which `shouldTrack` is true. */
export function createTableTracker(
  shouldTrack: (query: RootOperationNode) => boolean
): TableTracker {
  const collector = new TableCollector();
  return {
    tables: collector.tables,
    transformQuery: ({ node }) => (shouldTrack(node) ? collector.transformNode(node) : node),
    transformResult: ({ result }) => Promise.resolve(result),
  };
}
