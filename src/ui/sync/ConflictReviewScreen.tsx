import isEqual from 'fast-deep-equal';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';

import { useAccountServices } from '@/hooks/useAccountServices';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { conflictText } from '@/i18n/sync';
import {
  listConflictCards,
  type ConflictCard,
  type ConflictChoice,
  type ConflictSide,
} from '@/services/sync';
import { CardList } from '@/ui/changes/CardList';
import {
  AppText,
  BottomBar,
  Button,
  Chip,
  ChipGroup,
  EmptyState,
  LiveText,
  Screen,
  showToast,
} from '@/ui/components';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';
import { goBack } from '@/ui/navigation/goBack';

import { AccountGuard } from './AccountGuard';
import { canChooseSide, ConflictCardView } from './ConflictCardView';

const MIN_CARD_COUNT_FOR_CHOOSE_ALL = 4;

export function ConflictReviewScreen(): ReactElement {
  return (
    <AccountGuard title={conflictText.title}>
      <ConflictReview />
    </AccountGuard>
  );
}

function ConflictReview(): ReactElement {
  const { conflicts } = useAccountServices().sync;
  const cards = useStoreQuery(listConflictCards);
  const [choicesByKey, setChoicesByKey] = useState<Record<string, ConflictChoice>>({});

  /** A choice is invalidated when a sync changes what its card shows. */
  function findChoice(card: ConflictCard): ConflictChoice | undefined {
    const choice = choicesByKey[card.key];
    return isEqual(choice?.card, card) ? choice : undefined;
  }

  function chooseSide(targetCards: readonly ConflictCard[], chosen: ConflictSide): void {
    const entries = targetCards
      .filter((card) => canChooseSide(card, chosen))
      .map((card) => [card.key, { card, chosen }]);
    setChoicesByKey((current) => ({ ...current, ...Object.fromEntries(entries) }));
  }

  const choices = cards.flatMap((card) => findChoice(card) ?? []);
  const apply = useAsyncAction(async () => {
    const { staleCount } = await conflicts.applyChoices(choices);
    showToast({ message: staleCount > 0 ? conflictText.changedAgain : conflictText.applied });
    if (staleCount === 0) goBack();
  });

  if (cards.length === 0) {
    return (
      <Screen title={conflictText.title}>
        <EmptyState
          icon={Check}
          title={conflictText.emptyTitle}
          message={conflictText.emptyMessage}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={conflictText.title}
      layout="fixed"
      footer={
        <BottomBar>
          <LiveText variant="secondary">
            {conflictText.chosenCount(choices.length, cards.length)}
          </LiveText>
          <Button
            label={conflictText.apply}
            isDisabled={choices.length < cards.length}
            isLoading={apply.isRunning}
            onPress={apply.run}
          />
        </BottomBar>
      }
    >
      <CardList
        header={
          <>
            <AppText>{conflictText.introduction}</AppText>
            {cards.length >= MIN_CARD_COUNT_FOR_CHOOSE_ALL && (
              <ChipGroup>
                <Chip
                  label={conflictText.chooseAllLocal}
                  onPress={() => chooseSide(cards, 'local')}
                />
                <Chip
                  label={conflictText.chooseAllRemote}
                  onPress={() => chooseSide(cards, 'remote')}
                />
              </ChipGroup>
            )}
          </>
        }
        data={cards}
        keyExtractor={(card) => card.key}
        renderItem={({ item: card }) => (
          <ConflictCardView
            card={card}
            chosenSide={findChoice(card)?.chosen}
            onChoose={(side) => chooseSide([card], side)}
          />
        )}
      />
    </Screen>
  );
}
