export const createChatTables = [
  `create table chatMessage (
    id text primary key,
    updatedAt integer not null,
    createdAt integer not null,
    role text not null,
    text text not null,
    template text,
    actions text not null
  ) strict`,
  `create index chatMessageByCreatedAt on chatMessage (createdAt)`,
  `create table conversationSummary (
    id text primary key,
    updatedAt integer not null,
    summary text not null,
    summarizedThrough integer not null
  ) strict`,
  `create table outgoingMessage (
    id text primary key,
    createdAt integer not null,
    text text not null,
    inputMode text not null,
    draftTargetJson text
  ) strict`,
];
