export const createScanTables = [
  `create table scan (
    id text primary key,
    mediaUrl text not null,
    createdAt integer not null
  ) strict`,
];
