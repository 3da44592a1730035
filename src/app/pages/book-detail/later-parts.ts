// What Detail shows once it has opened, since each looks through the library.
export { BookSources } from '#shared/lookup/book-sources';
export { MoreByAuthor } from './more-by-author';
export { OtherCopies } from './edition/other-copies';
