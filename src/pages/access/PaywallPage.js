import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { EntitlementActions } from '../../actions';
import { SPACE } from '../../globalStyles';
import { ActionButton, AppText, Glyph, PageFrame, ScrollBody, useBackButton } from '../../widgets';
import { Offer } from './Offer';
import { useOffer } from './useOffer';
import jewels from './welcome.png';

const WORDS_BY_STATUS = { none: 'welcome', inGrace: 'unconfirmed', unconfirmed: 'unconfirmed' };
const ICONS_BY_USE = { pieces: 'diamond-stone', looks: 'hanger', gifts: 'gift-outline' };

export const PaywallPage = ({ onGranted }) => {
  const { t } = useTranslation('entitlement');
  const dispatch = useDispatch();
  const offer = useOffer(onGranted);
  const words = WORDS_BY_STATUS[offer.status] ?? 'lapsed';
  const dismiss = () => dispatch(EntitlementActions.dismissPaywall());
  useBackButton(dismiss);

  return (
    <PageFrame
      footer={
        <View style={styles.footer}>
          <ActionButton isFlush variant="plain" title={t('restore')} {...offer.restore} />
          <ActionButton isFlush variant="plain" title={t('notNow')} onPress={dismiss} />
        </View>
      }
    >
      <ScrollBody
        top={
          <View aria-hidden style={styles.pictureFrame}>
            <Image source={jewels} fadeDuration={0} style={styles.picture} />
          </View>
        }
      >
        <AppText role="heading" aria-level={1} variant="title" style={styles.title}>
          {t(`${words}.title`)}
        </AppText>
        {words === 'welcome' ? (
          Object.entries(ICONS_BY_USE).map(([use, icon]) => (
            <View key={use} style={styles.use}>
              <Glyph name={icon} tone="quiet" />
              <AppText style={styles.useWords}>{t(`welcome.${use}`)}</AppText>
            </View>
          ))
        ) : (
          <AppText>{t(`${words}.message`)}</AppText>
        )}
        <Offer offer={offer} />
      </ScrollBody>
    </PageFrame>
  );
};

PaywallPage.propTypes = { onGranted: PropTypes.func };

const styles = StyleSheet.create({
  pictureFrame: { aspectRatio: 3 / 2 },
  picture: { position: 'absolute', width: '100%', height: '100%' },
  title: { marginTop: SPACE.small },
  use: { flexDirection: 'row', alignItems: 'center', gap: SPACE.medium },
  useWords: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.large,
  },
});
