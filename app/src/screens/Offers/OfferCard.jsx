import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { Icon } from '../../components/atoms/Icon';
import { Text } from '../../components/atoms/Text';
import { Notice } from '../../components/molecules/Notice';
import { Panel } from '../../components/molecules/Panel';
import { t } from '../../core/i18n.js';
import { TOUCH_TARGET, space } from '../../core/theme.js';
import { layout } from '../../styles/layout.js';
import { OfferSummary } from './OfferSummary';

const CLOSED_LOOKS = {
  accepted: { icon: 'check-circle', color: 'success' },
  declined: { icon: 'close-circle', color: 'error' },
  expired: { icon: 'clock-alert-outline', color: 'secondary' },
};

function Outcome({ offer, onOpenJob }) {
  const { icon, color } = CLOSED_LOOKS[offer.state];
  return (
    <>
      <View style={[layout.wrap, offer.jobId && styles.withButton]}>
        <Icon name={icon} color={color} />
        <Text weight="bold" color={color} style={styles.grow}>
          {t(`offers.state.${offer.state}`)}
        </Text>
        {offer.jobId && <Button mode="text" label={t('offers.openJob')} onPress={onOpenJob} />}
      </View>
      {offer.declineReason && (
        <Text variant="detail" color="secondary" numberOfLines={3}>
          {t('offers.reasonGiven', { reason: offer.declineReason })}
        </Text>
      )}
      {offer.answerMail === 'failed' && (
        <Notice tone="warning" text={t('offers.answerNotMailed', { email: offer.fromEmail })} />
      )}
    </>
  );
}

export const OfferCard = memo(function OfferCard({ offer, onNavigate }) {
  const open = (screen) => () => onNavigate(screen, { offerId: offer.id });
  return (
    <View role="group" aria-label={t('offers.from', { name: offer.fromName })} style={styles.card}>
      <Panel>
        <OfferSummary offer={offer} />
        {offer.state === 'open' ? (
          <View style={[layout.wrap, styles.answers]}>
            <Button
              mode="outlined"
              label={t('offers.decline')}
              style={styles.grow}
              onPress={open('DeclineOffer')}
            />
            <Button label={t('offers.accept')} style={styles.grow} onPress={open('AcceptOffer')} />
          </View>
        ) : (
          <Outcome
            offer={offer}
            onOpenJob={() => onNavigate('JobDetail', { jobId: offer.jobId })}
          />
        )}
      </Panel>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 10 },
  answers: { marginTop: space.xs, rowGap: space.sm },
  withButton: { minHeight: TOUCH_TARGET, marginVertical: -space.sm },
  grow: { flexGrow: 1 },
});
