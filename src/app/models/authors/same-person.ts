export * from '#models/text/same-person';
