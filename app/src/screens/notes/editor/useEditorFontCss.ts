import { useQuery } from '@tanstack/react-query';
import { Asset } from 'expo-asset';
import { FONT_ASSETS } from '../../../assets/fonts';
import { FONTS } from '../../../constants/typography';
import { useDevice } from '../../../device/DeviceContext';
import { buildFontFaceCss } from '../../../services/notes/editorCss';

/** Returns the app's font as CSS. While it is undefined, the editor uses the system font. */
export function useEditorFontCss(): string | undefined {
  const { fileSystem } = useDevice();

  async function loadFontFace(fontName: keyof typeof FONT_ASSETS, weight: number): Promise<string> {
    const { localUri, uri } = await Asset.fromModule(FONT_ASSETS[fontName]).downloadAsync();
    return buildFontFaceCss(await fileSystem.readBytes(localUri ?? uri), weight);
  }

  return useQuery({
    queryKey: ['editorFontCss'],
    queryFn: async () => (await loadFontFace(FONTS.regular, 400)) + (await loadFontFace(FONTS.semibold, 600)),
    staleTime: Infinity,
  }).data;
}
