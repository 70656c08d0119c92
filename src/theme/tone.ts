import { createContext, use } from "react";
import { palettes, type Palette, type Tone } from "./colors";

export const ToneContext = createContext<Tone>("light");

export function usePalette(): Palette {
  return palettes[use(ToneContext)];
}
