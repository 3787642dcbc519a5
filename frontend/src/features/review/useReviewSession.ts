import { useState } from 'react';

import { useDatabaseMutation, useDatabaseQuery } from '@/database/queries';
import { useRepository } from '@/features/directions/activeDirection';

import {
  createReviewRepository,
  type QueueEntry,
  type ReviewCard,
  type ReviewMode,
} from './reviewRepository';

interface CardState {
  isRevealed: boolean;
  /** The due time that Next left, or null while the card is open. */
  nextDueAt: number | null;
}

export type SessionCard = ReviewCard & CardState;
export type FinishedCard = SessionCard & { nextDueAt: number };

const INITIAL_CARD_STATE: CardState = { isRevealed: false, nextDueAt: null };

export function isCardFinished(card: SessionCard): card is FinishedCard {
  return card.nextDueAt !== null;
}

/**
 * The queue's cards and the actions on them. Each action is stored before the screen changes, so an
 * interrupted session loses nothing. Cards are read again after writes, which drops deleted items.
 */
export function useReviewSession(queue: QueueEntry[], mode: ReviewMode) {
  const repository = useRepository(createReviewRepository);
  const [cardStates, setCardStates] = useState<Record<string, CardState>>({});
  const cardsQuery = useDatabaseQuery(
    ['review', 'cards', queue],
    () => repository.listCards(queue),
    {
      gcTime: 0,
    },
  );

  function setCardState({ item }: SessionCard, state: CardState) {
    setCardStates((states) => ({ ...states, [item.id]: state }));
  }

  const { mutate: revealCard } = useDatabaseMutation(async (card: SessionCard) => {
    const storeReveal = isCardFinished(card) ? repository.reopenCard : repository.revealCard;
    await storeReveal(card.item.id);
    setCardState(card, { isRevealed: true, nextDueAt: null });
  });
  const { mutate: finishCard } = useDatabaseMutation(async (card: SessionCard) => {
    const { item, isRevealed } = card;
    const schedule = await repository.finishCard(item.id, mode === 'due' && !isRevealed);
    if (schedule) setCardState(card, { isRevealed, nextDueAt: schedule.dueAt });
  });

  const cards = cardsQuery.data?.map((card) => ({
    ...card,
    ...(cardStates[card.item.id] ?? INITIAL_CARD_STATE),
  }));
  return {
    cardsQuery: { data: cards, error: cardsQuery.error, refetch: cardsQuery.refetch },
    revealCard,
    finishCard,
  };
}
