import { createContext, use } from 'react';

/** The color that a screen, card or sheet paints behind its children. */
export type Surface = 'background' | 'card';

export const SurfaceContext = createContext<Surface>('background');

/** Returns the fill that stands out from the surrounding surface: white on slate, slate on white. */
export function useContrastingSurface(): Surface {
  return use(SurfaceContext) === 'card' ? 'background' : 'card';
}
