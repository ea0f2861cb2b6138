import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeviceActions, PaperActions } from '../../../actions';
import { useEditGuard, useTask } from '../../../hooks';
import { IconAction, MenuRow, SectionCard, useDialogs } from '../../../widgets';

const PaperRow = ({ piece, paper }) => {
  const { t } = useTranslation('piece');
  const { menu, prompt } = useDialogs();
  const { run } = useTask();
  const guard = useEditGuard();
  const { id, title, fileName } = paper;

  const rename = () =>
    prompt({
      title: t('papers.rename'),
      label: t('fields:labels.title'),
      initialText: title,
      submit: text => run(PaperActions.rename(piece.id, id, text), { isQuiet: true }),
    });
  const remove = () =>
    run(PaperActions.remove(piece.id, id), { notice: t('papers.removed', { title }) });
  const openMenu = () =>
    menu(title, [
      { label: t('papers.rename'), icon: 'pencil-outline', onPress: rename },
      { label: t('papers.remove'), icon: 'delete-outline', isDestructive: true, onPress: remove },
    ]);

  return (
    <View style={styles.row}>
      <View style={styles.name}>
        <MenuRow
          icon={fileName.endsWith('.pdf') ? 'file-document-outline' : 'file-image-outline'}
          title={title}
          onPress={() => run(DeviceActions.openPaper(paper))}
        />
      </View>
      {!piece.deleted && (
        <IconAction
          icon="dots-vertical"
          tone="quiet"
          label={t('papers.actions', { title })}
          onPress={guard(openMenu)}
        />
      )}
    </View>
  );
};

PaperRow.propTypes = { piece: PropTypes.object.isRequired, paper: PropTypes.object.isRequired };

/** Receipts, certificates and appraisals. Each opens in the system's viewer. */
export const PiecePapers = ({ piece }) => {
  const { t } = useTranslation('piece');
  if (!piece.papers?.length) return null;
  return (
    <SectionCard title={t('fields:labels.papers')}>
      {piece.papers.map(paper => (
        <PaperRow key={paper.id} piece={piece} paper={paper} />
      ))}
    </SectionCard>
  );
};

PiecePapers.propTypes = { piece: PropTypes.object.isRequired };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
