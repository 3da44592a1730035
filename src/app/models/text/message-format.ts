/** A text with `{{name}}` holes, or its plural forms, chosen by the `count` value. */
export type Template = string | ({ other: string } & Partial<Record<Intl.LDMLPluralRule, string>>);

type Values = Record<string, unknown>;

/** Numbers are written as the language writes them. Values are never read as templates. */
export function formatterFor(language: string): (template: Template, values?: Values) => string {
  let numbers: Intl.NumberFormat | undefined;
  let plurals: Intl.PluralRules | undefined;
  return (template, values = {}) => {
    const text =
      typeof template === 'string'
        ? template
        : (template[(plurals ??= new Intl.PluralRules(language)).select(Number(values['count']))] ??
          template.other);
    return text.replace(/\{\{(\w+)\}\}/g, (_, name: string) => {
      const value = values[name];
      if (typeof value !== 'number') return String(value);
      return (numbers ??= new Intl.NumberFormat(language)).format(value);
    });
  };
}
