import { NgTemplateOutlet } from '@angular/common';
import { Component, inject, input, output } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { isSame } from '#models/book/book-change';
import type { Choice, ComparedField } from '#models/merge/compared-field';
import { FieldTexts } from './field-texts';

let comparisons = 0;

/** Two books, or two copies of a record, side by side. It asks about each row that has a choice. */
@Component({
  selector: 'app-book-comparison',
  imports: [NgTemplateOutlet, TranslatePipe],
  templateUrl: './book-comparison.html',
  styleUrl: './book-comparison.scss',
})
export class BookComparison {
  protected readonly texts = inject(FieldTexts);

  readonly headings = input.required<readonly string[]>();
  readonly rows = input.required<readonly ComparedField[]>();
  readonly chosen = output<{ name: string; choice: Choice }>();

  protected readonly sides = ['left', 'right'] as const;
  protected readonly radioPrefix = `comparison-${++comparisons}-`;
  protected readonly isSame = isSame;
}
