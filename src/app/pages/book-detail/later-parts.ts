// What Detail shows once it has opened, since each looks through the library.
export { MoreByAuthor } from './more-by-author';
export { OtherCopies } from './other-copies';
