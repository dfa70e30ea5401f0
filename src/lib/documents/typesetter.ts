// The markup parser and the templates, reached only through `loadTypesetter`. Metro moves a module that two lazy
// screens import into the start-up bundle, so nothing else in the app may import these.
export { framed } from '@domain/documents/frame';
export { markupTree } from '@domain/documents/markup';
export { portalText } from '@domain/reports/papers/portal-text';
export { recordPaper } from '@domain/reports/papers/record';
export { gatherPictures, reportPaper } from '@domain/reports/papers/report';
export { pictureAddress } from './embed';
export { loadFonts } from './fonts';
export { printPaper } from './print';
