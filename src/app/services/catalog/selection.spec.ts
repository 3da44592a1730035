import '@angular/compiler';
import 'fake-indexeddb/auto';
import '#testing/node-globals';
import { ɵChangeDetectionScheduler, ɵEffectScheduler, Injector, signal } from '@angular/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LibrarySummary } from '#services/storage/library-summary';
import { Selection } from './selection';

const ignore = () => undefined;
const newSelection = () =>
  Injector.create({
    providers: [
      Selection,
      { provide: LibrarySummary, useValue: { filledLibraryId: signal('a') } },
      { provide: ɵChangeDetectionScheduler, useValue: { notify: ignore } },
      { provide: ɵEffectScheduler, useValue: { add: ignore } },
    ],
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
