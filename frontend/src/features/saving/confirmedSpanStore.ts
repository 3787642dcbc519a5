import { create } from 'zustand';

import type { Span } from '@/features/bank/saveItem';

/** The span that the confirmation panel is about. Its sentence keeps it drawn as selected. */
export const useConfirmedSpanStore = create<{ span: Span | null }>(() => ({ span: null }));
