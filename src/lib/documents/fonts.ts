import { Asset } from 'expo-asset';
import { gatherFonts, type Fonts } from '@domain/documents/frame';
import ExtraBold from '../../../assets/fonts/PlusJakartaSans-ExtraBold.ttf';
import Italic from '../../../assets/fonts/PlusJakartaSans-Italic.ttf';
import Regular from '../../../assets/fonts/PlusJakartaSans-Regular.ttf';
import SemiBold from '../../../assets/fonts/PlusJakartaSans-SemiBold.ttf';
import { fontAddress } from './embed';

const FILES = { Regular, Italic, SemiBold, ExtraBold };

let loaded: Fonts | undefined;

export async function loadFonts(): Promise<Fonts> {
  loaded ??= await gatherFonts((face) => fontAddress(Asset.fromModule(FILES[face])));
  return loaded;
}
