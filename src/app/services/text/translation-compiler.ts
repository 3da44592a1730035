import {
  type InterpolatableTranslationObject,
  type InterpolateFunction,
  TranslateCompiler,
  type TranslationObject,
} from '@ngx-translate/core';
import { formatterFor, type Template } from '#models/text/message-format';

type Texts = { [key: string]: Template | Texts };

function isTemplate(node: Template | Texts): node is Template {
  return typeof node === 'string' || 'other' in node;
}

/** Gives every text plural forms and local numbers. */
export class TranslationCompiler extends TranslateCompiler {
  compile(value: string, language: string): InterpolateFunction {
    return (values) => formatterFor(language)(value, values);
  }

  compileTranslations(all: TranslationObject, language: string): InterpolatableTranslationObject {
    const format = formatterFor(language);
    const compile = (texts: Texts): InterpolatableTranslationObject =>
      Object.fromEntries(
        Object.entries(texts).map(([key, node]) => [
          key,
          isTemplate(node)
            ? (values?: Record<string, unknown>) => format(node, values)
            : compile(node),
        ]),
      );
    return compile(all as Texts);
  }
}
