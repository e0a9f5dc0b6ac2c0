export interface ScanTables {
  scan: { id: string; mediaUrl: string; createdAt: number };
}
