export { personKey } from '#models/text/person-name';
export { lastNamesOf, samePerson } from '#models/text/same-person';
