import '@angular/compiler';
import 'fake-indexeddb/auto';
import '#testing/node-globals';
import { Injector, signal } from '@angular/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LibrarySummary } from '#services/storage/library-summary';
import { Selection } from './selection';

const newSelection = (filledLibraryId = signal('a')) =>
  Injector.create({
    providers: [Selection, { provide: LibrarySummary, useValue: { filledLibraryId } }],
  }).get(Selection);

const ALL = Array.from({ length: 30 }, (_, at) => ({ id: String(at) }));
const anyList = fc.oneof(fc.constant(ALL), fc.subarray(ALL), fc.subarray(ALL, { maxLength: 1 }));

it('holds what a plain set would, whether books are ticked singly or as whole lists', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(anyList, fc.boolean())), (steps) => {
      const [selection, expected] = [newSelection(), new Set()];
      for (const [items, isSelected] of steps) {
        selection.set(items, isSelected);
        for (const { id } of items) expected[isSelected ? 'add' : 'delete'](id);
        expect(selection.count()).toBe(expected.size);
        expect(new Set(selection.idList())).toEqual(expected);
        expect(selection.among(ALL)).toEqual(ALL.filter(({ id }) => expected.has(id)));
        expect(selection.hasAll(ALL)).toBe(expected.size === ALL.length);
      }
    }),
  );
});

it('ends with the library that it was made in', () => {
  const libraryId = signal('a');
  const selection = newSelection(libraryId);
  selection.set(ALL, true);
  libraryId.set('b');
  expect(selection.isActive()).toBe(false);
  selection.set(ALL.slice(0, 1), true);
  expect(selection.idList()).toEqual(['0']);
});
