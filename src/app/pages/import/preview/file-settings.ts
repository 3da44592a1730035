import { Component, computed, inject, input, linkedSignal, signal } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { type Role, ROLES, withRole } from '#models/lists/columns/roles';
import { type Encoding, ENCODINGS } from '#models/lists/file/list-file';
import type { ListPreview } from '#models/lists/list-preview';
import { ListDraft } from '#services/lists/list-draft';
import { Language } from '#services/settings/language';
import { Field } from '#shared/controls/field';
import { MessagePipe } from '#shared/tasks/message-pipe';
import { Outcome } from '#shared/tasks/outcome';
import { RemarkList } from '../remark-list';
import { ROLE_LABELS } from './role-labels';

/** What will not be kept, and the reader's means to correct how the file is read. */
@Component({
  selector: 'app-file-settings',
  imports: [Field, MessagePipe, Outcome, RemarkList, TranslatePipe],
  templateUrl: './file-settings.html',
  styleUrls: ['../fold.scss', './file-settings.scss'],
})
export class FileSettings {
  private readonly language = inject(Language);
  protected readonly draft = inject(ListDraft);

  readonly preview = input.required<ListPreview>();

  protected readonly encodings = Object.entries(ENCODINGS);
  protected readonly options = ROLES.map((role) => ({ role, label: ROLE_LABELS[role] }));
  /** Dozens of closed menus would only delay the preview. */
  protected readonly isMapping = signal(false);
  /** A choice shows at once, while the file is still being read again. */
  protected readonly roles = linkedSignal(() => this.preview().columns.map(({ role }) => role));
  protected readonly notKept = computed(() =>
    this.preview()
      .columns.flatMap(({ name, role, example }) =>
        example && !role ? this.language.text(name) : [],
      )
      .join(', '),
  );

  protected assign(column: number, role: string): void {
    this.roles.update((roles) => withRole(roles, column, (role || null) as Role | null));
    this.draft.choose({ roles: this.roles() });
  }

  protected decodeAs(encoding: string): void {
    this.draft.choose({ encoding: encoding as Encoding });
  }
}
