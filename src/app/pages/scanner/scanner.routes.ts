import { inject } from '@angular/core';
import { RedirectCommand, type ResolveFn, Router, type Routes } from '@angular/router';
import { unlocked } from '#guards/unlocked';
import { describeFailure } from '#models/failures/problem';
import { ScanList } from '#services/scanner/scan-list';
import { Notices } from '#services/text/notices';
import { ScannerPage } from './scanner-page';

/** Scanning on without the stored list would overwrite it. */
const list: ResolveFn<void> = () => {
  const [notices, toAddBook] = [inject(Notices), inject(Router).parseUrl('/add')];
  return inject(ScanList)
    .open()
    .catch((error: unknown) => {
      notices.current.set(describeFailure(error));
      return new RedirectCommand(toAddBook);
    });
};

export default [
  { path: '', component: ScannerPage, canActivate: [unlocked], resolve: { list } },
] satisfies Routes;
