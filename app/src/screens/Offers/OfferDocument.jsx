import { View } from 'react-native';
import { IconButton } from '../../components/atoms/IconButton';
import { Text } from '../../components/atoms/Text';
import { Notice } from '../../components/molecules/Notice';
import { describeError, formatFileSize } from '../../core/format.js';
import { t } from '../../core/i18n.js';
import { showToast } from '../../core/toast.js';
import { useAction } from '../../hooks/useAction.js';
import { layout } from '../../styles/layout.js';

export function OfferDocument({ document, onSave }) {
  const save = useAction(async () => {
    if ((await onSave(document)) === 'saved') showToast(t('offers.saved'));
  });
  return (
    <>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text>{document.fileName}</Text>
          <Text variant="caption" color="secondary">
            {formatFileSize(document.sizeBytes)}
          </Text>
        </View>
        <IconButton
          icon="download"
          label={t('offers.save', { fileName: document.fileName })}
          disabled={save.busy}
          onPress={() => save.run()}
        />
      </View>
      {save.error && <Notice tone="error" text={describeError(save.error)} />}
    </>
  );
}
