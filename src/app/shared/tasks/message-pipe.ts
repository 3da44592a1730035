import { inject, Pipe, type PipeTransform } from '@angular/core';
import type { Message } from '#models/text/message';
import { Language } from '#services/settings/language';

/** Impure, so that a message on screen follows a change of language. */
@Pipe({ name: 'message', pure: false })
export class MessagePipe implements PipeTransform {
  private readonly language = inject(Language);

  transform(message: Message): string {
    return this.language.text(message);
  }
}
