import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, Dialog, TextField } from '../../../components';
import { updateDraft, useOrderDraftStore } from '../../../stores/order-draft-store';
import { hasPhrase, togglePhrase } from './comment-phrases';

const MAX_COMMENT_LENGTH = 300;

const PHRASES = [
  { key: 'childSeat', icon: 'happy-outline' },
  { key: 'luggage', icon: 'bag-handle-outline' },
  { key: 'pet', icon: 'paw-outline' },
] as const;

function setComment(comment: string) {
  updateDraft({ comment: comment.slice(0, MAX_COMMENT_LENGTH) });
}

export function CommentDialog({ visible, onDismiss }: { visible: boolean; onDismiss: () => void }) {
  const { t } = useTranslation();
  const comment = useOrderDraftStore((draft) => draft.comment);

  function trimAndClose() {
    setComment(comment.trim());
    onDismiss();
  }

  return (
    <Dialog
      visible={visible}
      title={t('passenger.comment.label')}
      onDismiss={trimAndClose}
      actions={<Button label={t('common.done')} onPress={trimAndClose} />}
    >
      <View style={styles.chips}>
        {PHRASES.map(({ key, icon }) => {
          const phrase = t(`passenger.comment.${key}`);
          return (
            <Chip
              key={key}
              icon={icon}
              label={phrase}
              selected={hasPhrase(comment, phrase)}
              onPress={() => setComment(togglePhrase(comment, phrase))}
            />
          );
        })}
      </View>
      <TextField
        isLabelHidden
        multiline
        label={t('passenger.comment.label')}
        placeholder={t('passenger.comment.placeholder')}
        maxLength={MAX_COMMENT_LENGTH}
        value={comment}
        onChangeText={setComment}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
