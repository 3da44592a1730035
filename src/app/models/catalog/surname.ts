import { fold } from '#models/text/text';

const NAME_SUFFIX =
  /(?:[,\s]+(?:jr|sr|ii|iii|iv|ph\.?d|m\.d|fils|père|hijo|et al|u\. ?a|y otros|eds?\.|hrsg)\.?|\s+\([^()]*\))+$/iu;
/** Capitalised, these open the surname (Le Guin); in lower case they do not (van Gogh). */
const PARTICLE = /^(?:Le|La|De|Del|Della|Di|Du|Des|Van|Von|Mac|St\.?)$/;
/** Ortega y Gasset, and the same in Catalan. */
const CONJUNCTION = /^[yi]$/;

/** Common Spanish surnames that are not given names too. Those in -ez need no list. */
const SPANISH_SURNAMES = new Set(
  `aguilar arias bioy blanco blasco bravo buero caballero cabrera calderon calvo campos cano
  carrasco castillo castro cervantes contreras cortes crespo delgado diaz diez espinosa
  ferrer flores fuentes gallego garcia garrido gil guerrero guzman herrera hidalgo iglesias lezama
  lozano medina mendoza molina montero mora morales moreno munoz navarro nieto ortega ortiz
  pardo pena prieto quiroga ramos reyes rivera roa rojas romero rubio ruiz saenz santos sanz serrano
  soler soto torrente torres valle vargas vega`.split(/\s+/),
);

function isSpanishSurname(word: string): boolean {
  const folded = fold(word);
  return SPANISH_SURNAMES.has(folded) || /^\w{3,}ez$/.test(folded);
}

/** Takes "Given Surname" as well as "Surname, Given", which settles every doubt. */
export function splitName(author: string): { surname: string; given: string } {
  const name = author.replace(NAME_SUFFIX, '') || author;
  const comma = name.indexOf(',');
  if (comma > 0) return { surname: name.slice(0, comma), given: name.slice(comma + 1) };
  const words = name.split(/\s+|(?<=\.)(?=\p{L})/u);
  let start = words.length - 1;
  const before = (): string => words[start - 1] ?? '';
  if (start > 1 && CONJUNCTION.test(before())) start -= 2;
  else if (start > 1 && isSpanishSurname(before())) start--;
  while (start > 1 && PARTICLE.test(before())) start--;
  return { surname: words.slice(start).join(' '), given: words.slice(0, start).join(' ') };
}

/** The surname that a name sorts under, if the rules could only guess it. */
export function guessedSurname(author: string): string | null {
  const { surname, given } = splitName(author);
  const fullWords = `${given} ${surname}`.split(' ').filter((word) => /\p{L}{2}/u.test(word));
  return fullWords.length > 2 && !author.includes(',') ? surname : null;
}
