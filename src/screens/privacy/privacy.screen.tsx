import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {IconTile} from '../../components/Icon';
import {Column, Row} from '../../components/layout';
import {useOverlays} from '../../components/overlays/overlayContext';
import {Screen, Scroll} from '../../components/Screen';
import {SendButton} from '../../components/SendButton';
import {Txt} from '../../components/Txt';
import {useServices} from '../../context/servicesContext';
import {useDownloadMyDataMutation} from '../../features/privacy/privacyApi';
import {useAttempt} from '../../hooks/useAttempt';
import {useOutsideApps} from '../../hooks/useOutsideApps';

const TOPICS = [
  ['profile', 'person-outline'],
  ['position', 'location-outline'],
  ['activity', 'list-outline'],
  ['business', 'storefront-outline'],
  ['none', 'eye-off-outline'],
] as const;

export function PrivacyScreen() {
  const {t} = useTranslation();
  const {toast} = useOverlays();
  const {openLink} = useOutsideApps();
  const policy = useServices().links.privacy;
  const attempt = useAttempt();
  const [downloadMyData, {isLoading}] = useDownloadMyDataMutation();

  async function download() {
    if ((await downloadMyData().unwrap()) === 'saved') {
      toast({text: t('privacy.downloaded')});
    }
  }

  return (
    <Screen
      title={t('privacy.title')}
      footer={
        <SendButton
          icon="download-outline"
          label={t('privacy.download')}
          busy={isLoading}
          onPress={() => attempt(download())}
        />
      }>
      <Scroll>
        {TOPICS.map(([topic, icon]) => (
          <Row key={topic} top gap={12}>
            <IconTile name={icon} />
            <Column gap={2} grow>
              <Txt kind="heading" role="heading">
                {t(`privacy.topics.${topic}.title`)}
              </Txt>
              <Txt color="muted">{t(`privacy.topics.${topic}.body`)}</Txt>
            </Column>
          </Row>
        ))}
        {!!policy && (
          <Button
            look="plain"
            icon="open-outline"
            label={t('privacy.policy')}
            onPress={() => openLink(policy)}
          />
        )}
      </Scroll>
    </Screen>
  );
}
