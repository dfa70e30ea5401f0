// The markup parser and the templates, reached only through `loadTypesetter`. Metro moves a module that two lazy
// screens import into the start-up bundle, so nothing else in the app may import these.
export { framed } from '@domain/documents/frame';
export { markupTree } from '@domain/documents/markup';
export { loadFonts } from './fonts';
export { printPaper } from './print';
