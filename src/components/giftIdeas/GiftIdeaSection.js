import { isBirthdayOrAnniversary } from '../../domain/events/categories';
import { compareGiftIdeas } from '../../domain/events/giftIdeas';
import { useGiftIdeaDrafts } from '../../hooks/useGiftIdeaDrafts';
import { useTranslator } from '../../hooks/useStores';
import { RowGroup } from '../common/Card';
import { DiscardDialog } from '../common/DiscardDialog';
import { Section } from '../common/Section';
import { GiftIdeaEditor } from './GiftIdeaEditor';
import { GiftIdeaRow } from './GiftIdeaRow';
import { NewGiftIdeaRow } from './NewGiftIdeaRow';

export function GiftIdeaSection({ record }) {
  const { getText } = useTranslator();
  const drafts = useGiftIdeaDrafts(record);
  const discardDialog = <DiscardDialog {...drafts.discardDialogProps} />;
  // A change of category hides unsaved text, and leaving the screen still asks about it.
  if (!isBirthdayOrAnniversary(record.event.category)) return discardDialog;

  // An open editor stays when sync deletes its idea.
  const giftIdeas = record.giftIdeas
    .filter(({ id, deleted }) => !deleted || drafts.editedTexts.has(id))
    .sort(compareGiftIdeas);
  const title = getText(giftIdeas.length === 0 ? 'giftIdeas.title' : 'giftIdeas.titleWithCounts', {
    boughtCount: giftIdeas.filter((giftIdea) => giftIdea.bought).length,
    totalCount: giftIdeas.length,
  });

  function renderGiftIdea(giftIdea) {
    const { id } = giftIdea;
    if (!drafts.editedTexts.has(id)) {
      return <GiftIdeaRow key={id} giftIdea={giftIdea} onEdit={drafts.setEditedText} />;
    }
    return (
      <GiftIdeaEditor
        key={id}
        giftIdea={giftIdea}
        text={drafts.editedTexts.get(id)}
        onChangeText={(text) => drafts.setEditedText(id, text)}
        onClose={() => drafts.closeEditor(id)}
      />
    );
  }

  return (
    <Section title={title}>
      <RowGroup>
        {/* Above the list, so that an added idea cannot push the input under the keyboard. */}
        <NewGiftIdeaRow
          record={record}
          text={drafts.newText}
          onChangeText={drafts.setNewText}
          onSaved={drafts.removeSavedText}
        />
        {giftIdeas.map(renderGiftIdea)}
      </RowGroup>
      {discardDialog}
    </Section>
  );
}
