export const createDailyLifeTables = [
  `create table drinkLog (
    id text primary key,
    updatedAt integer not null,
    drinkType text not null,
    volumeMl integer not null,
    hydrationFactor real not null,
    caffeineMg integer not null,
    alcoholUnits real not null,
    loggedAt text not null
  ) strict`,
  `create index drinkLogByLoggedAt on drinkLog (loggedAt)`,
  `create table waterSettings (
    id text primary key,
    updatedAt integer not null,
    goalMl integer,
    remindersEnabled integer not null,
    remindEveryMin integer not null,
    quietFromSleep integer not null
  ) strict`,
  `create table event (
    id text primary key,
    updatedAt integer not null,
    title text not null,
    start text not null,
    "end" text not null,
    allDay integer not null,
    repeat text not null,
    repeatUntil text,
    reminderMin integer,
    exceptions text not null
  ) strict`,
  `create index eventByEnd on event ("end")`,
  `create index eventByRepeat on event (repeat)`,
  `create table relationship (
    id text primary key,
    updatedAt integer not null,
    partnerName text,
    startDate text,
    notify integer not null
  ) strict`,
  `create table memory (
    id text primary key,
    updatedAt integer not null,
    relationshipId text not null,
    title text not null,
    date text not null,
    note text not null,
    photoUrl text,
    milestone integer not null
  ) strict`,
];
