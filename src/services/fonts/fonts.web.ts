import { faces } from './faces';

/** A browser swaps a font in when it arrives, so launch neither waits for one nor fails with it. */
export async function loadFonts(): Promise<void> {
  const known = [...document.fonts].map(({ family }) => family);
  for (const [family, uri] of Object.entries(faces)) {
    if (known.includes(family)) continue;
    const face = new FontFace(family, `url("${uri}")`, { display: 'swap' });
    document.fonts.add(face);
    face.load().catch(() => undefined);
  }
}
