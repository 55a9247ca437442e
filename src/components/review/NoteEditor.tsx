import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../../domain/errors';
import { MAX_NOTE_LENGTH } from '../../domain/markers';
import type { Marker } from '../../domain/markers/types';
import { appendPhrase } from '../../domain/review';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useNoteDraft } from '../../hooks/useNoteDraft';
import { SPACING } from '../../theme';
import { Button, Chip, DiscardDialog, TextField } from '../ui';

const PHRASE_NAMES = ['focus', 'boom', 'noise', 'performance', 'falseStart'] as const;

interface NoteEditorProps {
  marker: Marker;
  autoFocus: boolean;
}

export function NoteEditor({ marker, autoFocus }: NoteEditorProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { text, status, error, saveText } = useNoteDraft(marker);
  const hasFailed = status === 'failed';
  const discardGuard = useDiscardGuard(hasFailed);

  return (
    <View style={styles.section}>
      <TextField
        label={t('markers.note')}
        detail={status === null ? undefined : t(`markers.noteStatuses.${status}`)}
        placeholder={t('markers.notePlaceholder')}
        value={text}
        onChangeText={saveText}
        errorMessage={hasFailed ? getErrorMessage(error) : null}
        characterLimit={MAX_NOTE_LENGTH}
        autoFocus={autoFocus}
        multiline
      />
      {hasFailed && !hasErrorCode(error, 'noteTooLong') && (
        <Button
          label={t('common.retry')}
          icon="refresh"
          variant="secondary"
          size="small"
          onPress={() => saveText(text)}
        />
      )}
      <View style={styles.phrases}>
        {PHRASE_NAMES.map((name) => {
          const phrase = t(`markers.phrases.${name}`);
          return (
            <Chip
              key={name}
              label={phrase}
              onPress={() => saveText(appendPhrase(text, phrase, t('markers.phraseSeparator')))}
            />
          );
        })}
      </View>
      <DiscardDialog guard={discardGuard} message={t('markers.unsavedMessage')} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  phrases: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
