import { inject } from '@angular/core';
import { RedirectCommand, type ResolveFn, Router } from '@angular/router';
import { describeFailure } from '#models/failures/problem';
import { ScanList } from '#services/scanner/scan-list';
import { Notices } from '#services/text/notices';

/** Scanning on without the stored list would overwrite it. */
export const scanListOpened: ResolveFn<void> = () => {
  const [notices, toAddBook] = [inject(Notices), inject(Router).parseUrl('/add')];
  return inject(ScanList)
    .open()
    .catch((error: unknown) => {
      notices.current.set(describeFailure(error));
      return new RedirectCommand(toAddBook);
    });
};
